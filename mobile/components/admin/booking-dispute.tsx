import type { Dispute } from '@hearthcut/core/schemas/disputes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseDisputeMutation } from '../../store/api/admin-api';
import { Button } from '../common/button';
import { TextEntrySheet } from '../common/text-entry-sheet';
import { DisputeFrame } from './dispute-frame';

export function BookingDispute({ dispute }: { dispute: Dispute }): ReactNode {
  const { t } = useTranslation('admin');
  const [closeDispute] = useCloseDisputeMutation();
  const [isClosing, setIsClosing] = useState(false);
  const closeButton = (
    <Button
      label={t('closing.action')}
      variant="muted"
      onPress={() => setIsClosing(true)}
      requiresNetwork
    />
  );
  return (
    <>
      <DisputeFrame dispute={dispute} actions={dispute.outcome === null && closeButton} />
      {isClosing && (
        <TextEntrySheet
          title={t('closing.action')}
          message={t('closing.message')}
          confirmLabel={t('closing.confirm')}
          onSubmit={(reason) => closeDispute({ disputeId: dispute.id, reason }).unwrap()}
          onClose={() => setIsClosing(false)}
        />
      )}
    </>
  );
}
