import type { BookingItem } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLine } from '../common/icon-line';

/** Renders nothing unless one of `items` is for a child. */
export function AdultNotice({ items }: { items: readonly BookingItem[] }): ReactNode {
  const { t } = useTranslation('bookings');
  if (!items.some(({ category }) => category === 'kids')) return null;
  return (
    <IconLine icon="human-male-child" color="infoLight">
      {t('facts.adult')}
    </IconLine>
  );
}
