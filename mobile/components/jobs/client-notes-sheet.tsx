import { clientNotesSchema, type ClientRecord } from '@hearthcut/core/schemas/client-records';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useZodForm } from '../../hooks/use-zod-form';
import { useUpdateClientRecordMutation } from '../../store/api/client-records-api';
import { Button } from '../common/button';
import { FormError } from '../common/form-error';
import { Sheet } from '../common/sheet';
import { TextField } from '../common/text-field';

const notesFormSchema = z.object({ notes: clientNotesSchema });

interface ClientNotesSheetProps {
  record: ClientRecord;
  onClose: () => void;
}

export function ClientNotesSheet({ record, onClose }: ClientNotesSheetProps): ReactNode {
  const { t } = useTranslation(['jobs', 'common']);
  const [updateRecord] = useUpdateClientRecordMutation();
  const { control, handleSubmit, showServerError } = useZodForm(notesFormSchema, {
    notes: record.notes,
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const saveNotes = handleSubmit(({ notes }) =>
    updateRecord({ clientId: record.clientId, notes }).unwrap().then(onClose, showServerError),
  );

  return (
    <Sheet
      title={t('clients.notesOn', { name: record.firstName })}
      onClose={onClose}
      hasUnsavedInput={isDirty}
    >
      <TextField
        control={control}
        name="notes"
        label={t('clients.notesField')}
        hint={t('clients.notesHint')}
        multiline
        characterLimit={clientNotesSchema.maxLength ?? undefined}
      />
      <FormError control={control} />
      <Button
        label={t('common:actions.save')}
        variant="go"
        size="large"
        onPress={saveNotes}
        isLoading={isSubmitting}
        requiresNetwork
      />
    </Sheet>
  );
}
