import { getFirstName } from '@hearthcut/core/names';
import type { AdminStylist } from '@hearthcut/core/schemas/admin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/use-confirm';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useChangeStylistStatusMutation } from '../../store/api/admin-api';
import { Button } from '../common/button';
import { ButtonRow } from '../common/button-row';
import { Text } from '../common/text';
import { TextEntrySheet } from '../common/text-entry-sheet';

export function LicenceDecisionButtons({ stylist }: { stylist: AdminStylist }): ReactNode {
  const { t } = useTranslation('admin');
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const [changeStylistStatus, { isLoading }] = useChangeStylistStatusMutation();
  const [isRejecting, setIsRejecting] = useState(false);
  const name = getFirstName(stylist.name);
  const submission = { stylistId: stylist.id, expectedSubmittedAt: stylist.licence?.submittedAt };

  async function approveLicence(): Promise<void> {
    // The next licence takes this card's position, so a second tap must not approve it unseen.
    const isConfirmed = await confirm({
      title: t('licence.approveTitle', { name: stylist.name }),
      message: t('licence.approveMessage'),
      confirmLabel: t('licence.approve'),
      variant: 'go',
    });
    if (!isConfirmed) return;
    const { error } = await changeStylistStatus({ ...submission, status: 'approved' });
    if (error) showError(error);
    else showMessage(t('licence.approved', { name }));
  }

  async function rejectLicence(reason: string): Promise<void> {
    await changeStylistStatus({ ...submission, status: 'rejected', reason }).unwrap();
    showMessage(t('licence.rejected', { name }));
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={t('licence.reject')}
          variant="danger"
          onPress={() => setIsRejecting(true)}
          requiresNetwork
        />
        <Button
          label={t('licence.approve')}
          variant="go"
          onPress={approveLicence}
          isLoading={isLoading && !isRejecting}
          requiresNetwork
        />
      </ButtonRow>
      <Text variant="meta" color="secondary" className="text-center">
        {t('licence.rejectNote', { name })}
      </Text>
      {isRejecting && (
        <TextEntrySheet
          title={t('licence.rejectTitle')}
          message={t('licence.rejectMessage', { name })}
          confirmLabel={t('licence.rejectConfirm')}
          variant="danger"
          onSubmit={rejectLicence}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
