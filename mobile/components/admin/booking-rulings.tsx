import { findAction } from '@hearthcut/core/booking-actions';
import { refundInputSchema, type AdminBooking } from '@hearthcut/core/schemas/admin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import {
  useRefundBookingMutation,
  useSettleBookingMutation,
  useWaiveDebtMutation,
} from '../../store/api/admin-api';
import type { IconName } from '../common/icon';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import { TextEntrySheet } from '../common/text-entry-sheet';
import { TransferSheet } from './transfer-sheet';

type ReasonedRuling = 'waive' | 'settle_completed' | 'settle_cancelled';
type Ruling = 'refund' | ReasonedRuling;

const RULING_ICONS: Record<Ruling, IconName> = {
  refund: 'cash-refund',
  waive: 'cash-remove',
  settle_completed: 'check-all',
  settle_cancelled: 'cancel',
};

function listOpenRulings({ booking, refundableCents }: AdminBooking): Ruling[] {
  const rulings: Ruling[] = [];
  if (refundableCents > 0) rulings.push('refund');
  if (booking.dueCents > 0) rulings.push('waive');
  for (const type of ['settle_completed', 'settle_cancelled'] as const) {
    const action = findAction(booking, type);
    if (action && !action.opensAt) rulings.push(type);
  }
  return rulings;
}

interface RulingSheetProps {
  record: AdminBooking;
  onClose: () => void;
}

function RefundSheet({
  record: { booking, refundableCents },
  onClose,
}: RulingSheetProps): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const { formatMoney } = useMoney(booking.currency);
  const [refundBooking] = useRefundBookingMutation();
  return (
    <TransferSheet
      title={t('rulings.refund.title')}
      message={t('rulings.refund.message', { amount: formatMoney(refundableCents) })}
      fullAmountCents={refundableCents}
      noteLabel={t('common:reason')}
      noteSchema={refundInputSchema.shape.reason}
      getSubmitLabel={(amount) => t('rulings.refund.confirm', { amount })}
      onSubmit={({ note, ...transfer }) =>
        refundBooking({ ...transfer, bookingId: booking.id, reason: note }).unwrap()
      }
      onClose={onClose}
    />
  );
}

function ReasonedRulingSheet({
  ruling,
  record,
  onClose,
}: RulingSheetProps & { ruling: ReasonedRuling }): ReactNode {
  const { t } = useTranslation('admin');
  const [waiveDebt] = useWaiveDebtMutation();
  const [settleBooking] = useSettleBookingMutation();

  function applyRuling(reason: string): Promise<unknown> {
    const input = { bookingId: record.booking.id, reason };
    if (ruling === 'waive') return waiveDebt(input).unwrap();
    return settleBooking({
      ...input,
      status: ruling === 'settle_completed' ? 'completed' : 'cancelled',
    }).unwrap();
  }

  return (
    <TextEntrySheet
      title={t(`rulings.${ruling}.title`)}
      message={`${t(`rulings.${ruling}.effect`)} ${t('rulings.reasonAudience')}`}
      confirmLabel={t(`rulings.${ruling}.confirm`)}
      onSubmit={applyRuling}
      onClose={onClose}
    />
  );
}

/** What the operator can decide about a booking now. */
export function BookingRulings({ record }: { record: AdminBooking }): ReactNode {
  const { t } = useTranslation('admin');
  const [chosenRuling, setChosenRuling] = useState<Ruling | null>(null);
  const rulings = listOpenRulings(record);
  const sheetProps = { record, onClose: () => setChosenRuling(null) };

  return (
    <>
      {rulings.length > 0 && (
        <RowGroup variant="form">
          {rulings.map((ruling) => (
            <ListRow
              key={ruling}
              icon={RULING_ICONS[ruling]}
              iconColor="accentLight"
              title={t(`rulings.${ruling}.title`)}
              subtitle={t(`rulings.${ruling}.effect`)}
              onPress={() => setChosenRuling(ruling)}
              requiresNetwork
            />
          ))}
        </RowGroup>
      )}
      {chosenRuling === 'refund' && <RefundSheet {...sheetProps} />}
      {chosenRuling && chosenRuling !== 'refund' && (
        <ReasonedRulingSheet ruling={chosenRuling} {...sheetProps} />
      )}
    </>
  );
}
