import { formatDate, toWallClock } from '@hearthcut/core/time-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRole } from '../../hooks/use-account';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useAppSelector } from '../../store/hooks';
import { Banner } from './banner';

function VisibleOfflineBanner({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  const { deviceTimeZone, getToday, formatTime } = useVisitTime();
  const savedAtMs = useAppSelector(({ savedData, connection }) =>
    savedData.savedAtMs === null ? null : savedData.savedAtMs + connection.clockOffsetMs,
  );

  function describeSavedAt(savedAt: Date): string {
    const { date } = toWallClock(savedAt, deviceTimeZone);
    const time = formatTime(savedAt);
    return date === getToday(deviceTimeZone)
      ? t('offline.savedToday', { time })
      : t('offline.savedEarlier', { date: formatDate(date, 'dayMonth'), time });
  }

  const advice = t(role === 'client' ? 'offline.clientAdvice' : 'offline.advice');
  const message = savedAtMs === null ? advice : `${describeSavedAt(new Date(savedAtMs))} ${advice}`;
  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      title={t('offline.title')}
      message={message}
      className={className}
    />
  );
}

/** Renders nothing while online. `TabScreen` and `DetailScreen` include it. */
export function OfflineBanner({ className }: { className?: string }): ReactNode {
  return useIsOffline() ? <VisibleOfflineBanner className={className} /> : null;
}
