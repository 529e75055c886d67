import { reasonSchema } from '@hearthcut/core/schemas/common';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useZodForm } from '../../hooks/use-zod-form';
import { Button, type ButtonProps } from './button';
import { FormError } from './form-error';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';

interface TextEntrySheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Defaults to "Reason". */
  fieldLabel?: string;
  hint?: string;
  initialText?: string;
  /** Defaults to core's `reasonSchema`, which requires text. */
  schema?: z.ZodString;
  confirmLabel: string;
  variant?: ButtonProps['variant'];
  /** The sheet closes when this resolves. When it rejects, the error shows and the text is kept. */
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** A sheet with one text field and a button. `children` go above the field. */
export function TextEntrySheet({
  title,
  message,
  fieldLabel,
  hint,
  initialText = '',
  schema = reasonSchema,
  confirmLabel,
  variant = 'go',
  onSubmit,
  onClose,
  children,
}: TextEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, showServerError } = useZodForm(z.object({ text: schema }), {
    text: initialText,
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const submitForm = handleSubmit(({ text }) =>
    onSubmit(text).then(() => onClose(), showServerError),
  );

  return (
    <Sheet title={title} onClose={onClose} hasUnsavedInput={isDirty}>
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
      <TextField
        control={control}
        name="text"
        label={fieldLabel ?? t('reason')}
        hint={hint}
        multiline
        characterLimit={schema.maxLength ?? undefined}
      />
      <FormError control={control} />
      <Button
        label={confirmLabel}
        variant={variant}
        size="large"
        onPress={submitForm}
        isLoading={isSubmitting}
        requiresNetwork
      />
    </Sheet>
  );
}
