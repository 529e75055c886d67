import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from './button';
import { FormError } from './form-error';
import { PinnedFooter } from './pinned-footer';

interface SubmitFooterProps<Input extends FieldValues, Output> extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'isDisabled'
> {
  control: Control<Input, unknown, Output>;
  /** Small print above the button. */
  note?: string;
}

/** A form's pinned submit button, under the server error that belongs to no field. */
export function SubmitFooter<Input extends FieldValues, Output>({
  control,
  note,
  ...button
}: SubmitFooterProps<Input, Output>): ReactNode {
  const { isSubmitting } = useFormState({ control });
  return (
    <PinnedFooter note={note}>
      <FormError control={control} />
      <Button variant="go" size="large" isLoading={isSubmitting} requiresNetwork {...button} />
    </PinnedFooter>
  );
}
