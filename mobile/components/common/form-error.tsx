import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useIosAnnouncement } from '../../hooks/use-ios-announcement';
import { Banner } from './banner';

/** Shows the server error that belongs to no field. It clears on the next submit. */
export function FormError<Input extends FieldValues, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  useIosAnnouncement(message);
  return message ? <Banner tone="danger" message={message} /> : null;
}
