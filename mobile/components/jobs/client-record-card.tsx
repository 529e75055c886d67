import { clientNotesSchema, type ClientRecord } from '@hearthcut/core/schemas/client-records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/use-confirm';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useUpdateClientRecordMutation } from '../../store/api/client-records-api';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import { Switch } from '../common/switch';
import { TextEntrySheet } from '../common/text-entry-sheet';

/** The stylist's private notes on a client, and the switch that blocks them. */
export function ClientRecordCard({ record }: { record: ClientRecord }): ReactNode {
  const { t } = useTranslation(['jobs', 'common']);
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const { showError } = useSnackbar();
  const [updateRecord, { isLoading }] = useUpdateClientRecordMutation();
  const [isEditingNotes, setIsEditingNotes] = useState(false);
  const { clientId, firstName: name, notes } = record;

  function confirmBlock(): Promise<boolean> {
    return confirm({
      title: t('clients.blockTitle', { name }),
      message: t('clients.blockMessage', { name }),
      confirmLabel: t('clients.blockConfirm'),
      variant: 'danger',
    });
  }

  async function setBlocked(isBlocked: boolean): Promise<void> {
    if (isBlocked && !(await confirmBlock())) return;
    const { error } = await updateRecord({ clientId, isBlocked });
    if (error) showError(error);
  }

  return (
    <>
      <RowGroup role="group">
        <ListRow
          icon="notebook-outline"
          title={t('clients.notesOn', { name })}
          subtitle={notes || t('clients.noNotes')}
          actionLabel={t(notes ? 'common:actions.edit' : 'common:actions.add')}
          onPress={() => setIsEditingNotes(true)}
        />
        <ListRow
          icon="account-cancel-outline"
          iconColor={record.isBlocked ? 'danger' : undefined}
          title={t('clients.block', { name })}
          subtitle={record.isBlocked && t('clients.blocked')}
          trailing={
            <Switch
              label={t('clients.block', { name })}
              isOn={record.isBlocked}
              onChange={setBlocked}
              isDisabled={isLoading || isOffline}
            />
          }
        />
      </RowGroup>
      {isEditingNotes && (
        <TextEntrySheet
          title={t('clients.notesOn', { name })}
          fieldLabel={t('clients.notesField')}
          hint={t('clients.notesHint')}
          initialText={notes}
          schema={clientNotesSchema}
          confirmLabel={t('common:actions.save')}
          onSubmit={(text) => updateRecord({ clientId, notes: text }).unwrap()}
          onClose={() => setIsEditingNotes(false)}
        />
      )}
    </>
  );
}
