import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { normalizeText } from '@/server/src/rules/text';
import { getValidationMessage } from '@/src/i18n/validation-message';

function normalizeTextFields<Values extends FieldValues>(values: Values): Values {
  const textEntries = Object.entries(values).filter(([, value]) => typeof value === 'string');
  return {
    ...values,
    ...Object.fromEntries(textEntries.map(([name, value]) => [name, normalizeText(value)])),
  };
}

/** A form that validates its normalized values with `schema`, which usually derives from a generated payload schema. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Output> {
  const resolver = zodResolver(schema, { error: getValidationMessage });
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver: (values, context, options) => resolver(normalizeTextFields(values), context, options),
  });
}
