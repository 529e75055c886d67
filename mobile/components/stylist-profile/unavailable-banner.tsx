import { getFirstName } from '@hearthcut/core/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common/banner';

export function UnavailableBanner({ stylistName }: { stylistName: string }): ReactNode {
  const { t } = useTranslation('stylist-profile');
  return (
    <Banner
      tone="warning"
      icon="calendar-remove-outline"
      title={t('unavailableTitle')}
      message={t('unavailableMessage', { name: getFirstName(stylistName) })}
    />
  );
}
