import type { Dispute, DisputeKind } from '@hearthcut/core/schemas/disputes';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { useVisitTime } from '../../hooks/use-visit-time';
import { BookingCardFrame } from '../booking-parts/booking-card-frame';
import type { IconName } from '../common/icon';
import { IconLine } from '../common/icon-line';
import { Text } from '../common/text';

const APPEARANCES: Record<DisputeKind, { icon: IconName; color: ColorName }> = {
  safety: { icon: 'shield-alert', color: 'danger' },
  problem: { icon: 'flag-outline', color: 'star' },
  unfinished: { icon: 'timer-sand-complete', color: 'warning' },
  suspension: { icon: 'cancel', color: 'warning' },
};

interface DisputeFrameProps extends PropsWithChildren {
  dispute: Dispute;
  onPress?: () => void;
  actions?: ReactNode;
}

/** A dispute's kind, text and outcome. `children` go above the text. */
export function DisputeFrame({ dispute, children, ...frameProps }: DisputeFrameProps): ReactNode {
  const { t } = useTranslation('admin');
  const { formatDayAndTime } = useVisitTime();
  const { kind, reporterRole, text, outcome, resolution } = dispute;
  return (
    <BookingCardFrame
      status={
        <IconLine {...APPEARANCES[kind]} isBold>
          {t(`disputeKinds.${kind}`)}
        </IconLine>
      }
      time={formatDayAndTime(dispute.createdAt)}
      {...frameProps}
    >
      {children}
      <Text numberOfLines={frameProps.onPress ? 3 : undefined}>
        {reporterRole && <Text color="secondary">{t(`actors.${reporterRole}`)}: </Text>}
        {text || t('disputes.noText')}
      </Text>
      {outcome && (
        <View>
          <IconLine icon="check" color="go" isBold>
            {t(`outcomes.${outcome}`)}
          </IconLine>
          {resolution ? <Text color="secondary">{resolution}</Text> : null}
        </View>
      )}
    </BookingCardFrame>
  );
}
