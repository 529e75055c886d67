import { LIMITS } from '@hearthcut/core/limits';
import { bookingNotesSchema } from '@hearthcut/core/schemas/bookings';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useZodForm } from '../../hooks/use-zod-form';
import { Button } from '../common/button';
import { ListRow } from '../common/list-row';
import { Sheet } from '../common/sheet';
import { TextField } from '../common/text-field';

const notesSchema = z.object({ notes: bookingNotesSchema });

interface NotesRowProps {
  stylistName: string;
  notes: string;
  onChange: (notes: string) => void;
}

function NotesSheet({
  stylistName,
  notes,
  onChange,
  onClose,
}: NotesRowProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['booking-form', 'common']);
  const { control, handleSubmit } = useZodForm(notesSchema, { notes });
  const { isDirty } = useFormState({ control });
  const saveNotes = handleSubmit((values) => {
    onChange(values.notes);
    onClose();
  });
  return (
    <Sheet
      title={t('notes.title', { name: stylistName })}
      onClose={onClose}
      hasUnsavedInput={isDirty}
    >
      <TextField
        control={control}
        name="notes"
        label={t('notes.field')}
        hint={t('notes.hint')}
        characterLimit={LIMITS.maxNotesLength}
        multiline
      />
      <Button label={t('common:actions.done')} size="large" onPress={saveNotes} />
    </Sheet>
  );
}

export function NotesRow(props: NotesRowProps): ReactNode {
  const { t } = useTranslation(['booking-form', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { notes, stylistName } = props;
  return (
    <>
      <ListRow
        icon="note-text-outline"
        title={notes || t('notes.row', { name: stylistName })}
        titleColor={notes ? 'text' : 'secondary'}
        actionLabel={t(notes ? 'common:actions.edit' : 'common:actions.add')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NotesSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
