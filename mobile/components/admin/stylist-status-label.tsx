import type { StylistStatus } from '@hearthcut/core/schemas/stylist-settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../constants/theme';
import type { IconName } from '../common/icon';
import { IconLine } from '../common/icon-line';

const APPEARANCES: Record<StylistStatus, { icon: IconName; color: ColorName }> = {
  unsubmitted: { icon: 'file-outline', color: 'secondary' },
  pending: { icon: 'clock-outline', color: 'star' },
  approved: { icon: 'check-decagram', color: 'go' },
  rejected: { icon: 'close-circle-outline', color: 'danger' },
  suspended: { icon: 'cancel', color: 'danger' },
};

export function StylistStatusLabel({ status }: { status: StylistStatus }): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <IconLine {...APPEARANCES[status]} isBold>
      {t(`stylistStatus.${status}`)}
    </IconLine>
  );
}
