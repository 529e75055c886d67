import { forNameSchema } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useZodForm } from '../../hooks/use-zod-form';
import { useListFamilyNamesQuery } from '../../store/api/bookings-api';
import { Button } from '../common/button';
import { ChipGroup } from '../common/chip-group';
import { Sheet } from '../common/sheet';
import { TextField } from '../common/text-field';

const recipientSchema = z.object({ forName: forNameSchema });

interface RecipientSheetProps {
  /** Null is the client. */
  selectedName: string | null;
  /** Names in this draft, which the server does not remember yet. */
  draftNames: readonly string[];
  onSelect: (forName: string | null) => void;
  onClose: () => void;
}

export function RecipientSheet({
  selectedName,
  draftNames,
  onSelect,
  onClose,
}: RecipientSheetProps): ReactNode {
  const { t } = useTranslation(['booking-form', 'common']);
  const { data: rememberedNames = [] } = useListFamilyNamesQuery();
  const { control, handleSubmit } = useZodForm(recipientSchema, { forName: '' });
  const { isDirty } = useFormState({ control });
  const names = [...new Set([...rememberedNames, ...draftNames])];
  const submitName = handleSubmit(({ forName }) => onSelect(forName || selectedName));
  return (
    <Sheet title={t('recipient.title')} onClose={onClose} hasUnsavedInput={isDirty}>
      <ChipGroup
        label={t('recipient.title')}
        options={[null, ...names].map((name) => ({
          value: name,
          label: name ?? t('recipient.me'),
        }))}
        value={selectedName}
        onChange={onSelect}
      />
      <TextField
        control={control}
        name="forName"
        label={t('recipient.field')}
        hint={t('recipient.hint')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <Button label={t('common:actions.done')} size="large" onPress={submitName} />
    </Sheet>
  );
}
