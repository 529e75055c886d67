import type { RequestContext, TravelGap } from '@hearthcut/core/schemas/bookings';
import { formatDuration } from '@hearthcut/core/time-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common/banner';
import { IconLine } from '../common/icon-line';

function TravelGapLine({ gap, side }: { gap: TravelGap; side: 'before' | 'after' }): ReactNode {
  const { t } = useTranslation('jobs');
  const text = t(`gap.${side}`, { distanceKm: gap.distanceKm, gap: formatDuration(gap.gapMin) });
  if (!gap.isTooShort) return <IconLine icon="map-marker-distance">{text}</IconLine>;
  return (
    <Banner
      tone="warning"
      icon="map-marker-distance"
      title={t('gap.tooShort')}
      message={t('gap.required', { text, required: formatDuration(gap.requiredMin) })}
    />
  );
}

/** How a request fits between the jobs before and after it. */
export function TravelGaps({ context }: { context: RequestContext }): ReactNode {
  return (
    <>
      {context.gapBefore && <TravelGapLine gap={context.gapBefore} side="before" />}
      {context.gapAfter && <TravelGapLine gap={context.gapAfter} side="after" />}
    </>
  );
}
