import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRole } from '../../hooks/use-account';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { SectionHeader } from '../common/section-header';
import { Text } from '../common/text';

const COLLECTED_DATA = [
  { name: 'contact', icon: 'account-outline' },
  { name: 'location', icon: 'map-marker-outline' },
  { name: 'financial', icon: 'credit-card-outline' },
  { name: 'identifiers', icon: 'key-outline' },
  { name: 'content', icon: 'message-text-outline' },
] as const;

const BOOKING_STAGES = ['browsing', 'requested', 'confirmed', 'afterwards'] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('account');
  const role = useRole();
  // The groups have no controls, so a keyboard needs `tabIndex` to scroll to them.
  return (
    <DetailScreen title={t('privacy.title')}>
      <ScreenBody>
        <SectionHeader title={t('privacy.collected.title')} />
        <Text color="secondary">{t('privacy.collected.intro')}</Text>
        <RowGroup role="group" aria-label={t('privacy.collected.title')} tabIndex={0}>
          {COLLECTED_DATA.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`privacy.collected.${name}.title`)}
              subtitle={t(`privacy.collected.${name}.text`)}
            />
          ))}
        </RowGroup>
        <SectionHeader title={t('privacy.visibility.title')} />
        <RowGroup role="group" aria-label={t('privacy.visibility.title')} tabIndex={0}>
          {(role === 'client' || role === 'stylist') &&
            BOOKING_STAGES.map((stage) => (
              <ListRow
                key={stage}
                title={t(`privacy.visibility.${stage}.title`)}
                subtitle={t(`privacy.visibility.${stage}.${role}`)}
              />
            ))}
          <ListRow
            title={t('privacy.visibility.staff.title')}
            subtitle={t('privacy.visibility.staff.text')}
          />
          <ListRow
            title={t('privacy.visibility.suppliers.title')}
            subtitle={t('privacy.visibility.suppliers.text')}
          />
        </RowGroup>
      </ScreenBody>
    </DetailScreen>
  );
}
