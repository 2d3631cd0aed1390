import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { playErrorHaptic, playSuccessHaptic } from '@/src/services/haptics';

import { useAction } from './useAction';

/**
 * Returns the submit handler of `form`. It saves once: taps that arrive while the screen closes are ignored.
 * When `save` throws, the error is shown and the form stays usable.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<void>,
): () => void {
  const isSavedRef = useRef(false);

  async function saveOnce(values: Output): Promise<void> {
    if (!isSavedRef.current) {
      await save(values);
      isSavedRef.current = true;
      playSuccessHaptic();
    }
  }

  const { run } = useAction(() => form.handleSubmit(saveOnce, playErrorHaptic)());
  return () => run();
}
