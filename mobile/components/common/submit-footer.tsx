import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from './button';
import { FormError } from './form-error';
import { PinnedFooter } from './pinned-footer';

interface SubmitFooterProps<Input extends FieldValues, Output> extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'isLoading' | 'isDisabled'
> {
  control: Control<Input, unknown, Output>;
}

/** A form's pinned submit button, under the server error that belongs to no field. */
export function SubmitFooter<Input extends FieldValues, Output>({
  control,
  ...button
}: SubmitFooterProps<Input, Output>): ReactNode {
  return (
    <PinnedFooter>
      <FormError control={control} />
      <Button variant="go" size="large" requiresNetwork {...button} />
    </PinnedFooter>
  );
}
