import type { StylistSettings } from '@hearthcut/core/schemas/stylist-settings';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../common/banner';
import { Text } from '../common/text';

const APPEARANCES = {
  unsubmitted: { tone: 'info', icon: 'card-account-details-outline' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check-decagram' },
  rejected: { tone: 'danger', icon: 'alert-circle-outline' },
  suspended: { tone: 'danger', icon: 'cancel' },
} as const;

/** The stylist's status, with the operator's reason if there is one. */
export function StandingBanner({
  settings: { status, rejectReason },
  children,
}: PropsWithChildren<{ settings: StylistSettings }>): ReactNode {
  const { t } = useTranslation(['business', 'common']);
  return (
    <Banner
      {...APPEARANCES[status]}
      title={t(`standing.${status}.title`)}
      message={t(`standing.${status}.message`)}
    >
      {rejectReason ? (
        <View className="rounded-photo bg-ground/60 px-3 py-2">
          <Text variant="meta" color="dangerLight">
            {t('common:reason')}
          </Text>
          <Text>{rejectReason}</Text>
        </View>
      ) : null}
      {children}
    </Banner>
  );
}
