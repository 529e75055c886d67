import type { TimelineEvent } from '@hearthcut/core/schemas/admin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVisitTime } from '../../hooks/use-visit-time';
import { StatusLabel } from '../booking-parts/status-label';
import { IconLine } from '../common/icon-line';
import { RowGroup } from '../common/row-group';
import { Text } from '../common/text';

function EventLabel({ type }: Pick<TimelineEvent, 'type'>): ReactNode {
  const { t } = useTranslation('admin');
  if (type === 'moved')
    return (
      <IconLine icon="calendar-arrow-right" isBold>
        {t('timeline.moved')}
      </IconLine>
    );
  if (type === 'waived')
    return (
      <IconLine icon="cash-remove" isBold>
        {t('outcomes.waived')}
      </IconLine>
    );
  return <StatusLabel status={type} />;
}

export function BookingTimeline({
  events,
  timeZone,
}: {
  events: TimelineEvent[];
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation('admin');
  const { formatDayAndTime } = useVisitTime();
  return (
    <RowGroup role="group" aria-label={t('timeline.title')}>
      {events.map(({ type, actor, reason, createdAt }, index) => (
        <View key={index} className="py-2">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <EventLabel type={type} />
            <Text color="secondary">{formatDayAndTime(createdAt, timeZone)}</Text>
          </View>
          <Text color="secondary" className="pl-5.5">
            {[t(`actors.${actor}`), reason].filter(Boolean).join(' · ')}
          </Text>
        </View>
      ))}
    </RowGroup>
  );
}
