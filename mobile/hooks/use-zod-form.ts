import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { toApiError } from '../lib/api/api-error';

type ZodForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  /** Shows a failed call's field errors under their fields, and any other error in `FormError`. */
  showServerError: (error: unknown) => void;
};

export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): ZodForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  function showServerError(error: unknown): void {
    const { message, fields = {} } = toApiError(error);
    const fieldErrors = Object.entries(fields);
    if (fieldErrors.length === 0) form.setError('root', { message });
    for (const [path, fieldMessage] of fieldErrors) {
      const isInForm = get(form.getValues(), path) !== undefined;
      form.setError(isInForm ? (path as FieldPath<Input>) : 'root', { message: fieldMessage });
    }
  }

  return { ...form, showServerError };
}
