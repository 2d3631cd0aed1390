import type { Control } from 'react-hook-form';

import { zUpdateUserRequest } from '@/src/api/generated/zod.gen';
import { updateProfile } from '@/src/application/session';

import { useFormSubmit } from './useFormSubmit';
import { useRuntime } from './useRuntime';
import { useSchemaForm } from './useSchemaForm';
import { useSession } from './useSession';

const displayNameFormSchema = zUpdateUserRequest.pick({ displayName: true }).required();

type DisplayNameForm = { control: Control<{ displayName: string }>; submit: () => void };

export function useDisplayNameForm(onSaved?: () => void): DisplayNameForm {
  const runtime = useRuntime();
  const { user } = useSession();
  const form = useSchemaForm(displayNameFormSchema, { displayName: user?.displayName });
  const submit = useFormSubmit(form, async (values) => {
    await updateProfile(runtime, values);
    onSaved?.();
  });
  return { control: form.control, submit };
}
