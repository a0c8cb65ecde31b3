import { check } from '@sro/domain/validation';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { fieldErrorText } from '@/utils/fieldErrorText';

/**
 * A form checked by the schema that the server uses. `handleSubmit` receives the schema's output.
 * Where what is typed differs from what is sent, pass `typed.transform(...).pipe(schema)`.
 */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver: (values) => {
      const checked = check(schema, values);
      if (checked.ok) return { values: checked.value, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const error of checked.errors) {
        const path = error.pointer.slice(1).replaceAll('/', '.') || 'form';
        if (!get(errors, path)) set(errors, path, { type: error.rule, message: fieldErrorText(error) });
      }
      return { values: {}, errors };
    },
  });
}
