import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/use-account';
import { useGetStylistSettingsQuery } from '../../store/api/business-api';
import { AccountHeader } from '../account/account-header';
import { AccountRows } from '../account/account-rows';
import { Button } from '../common/button';
import { IconLine } from '../common/icon-line';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import { TabScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { SectionHeader } from '../common/section-header';
import { StaleDataBanner } from '../common/stale-data-banner';
import { AutoAcceptCard } from './auto-accept-card';
import { StandingCard } from './standing-card';

const SECTIONS = [
  { name: 'details', icon: 'card-text-outline' },
  { name: 'services', icon: 'content-cut' },
  { name: 'availability', icon: 'calendar-clock-outline' },
  { name: 'portfolio', icon: 'image-multiple-outline' },
  { name: 'clients', icon: 'account-multiple-outline' },
  { name: 'licence', icon: 'card-account-details-outline' },
] as const;

/** The links and Sign out need no data, so they stay usable when the settings fail to load. */
export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['business', 'common']);
  const account = useAccount();
  const query = useGetStylistSettingsQuery();
  const settings = query.currentData;
  return (
    <TabScreen title={t('common:tabs.profile')}>
      <StaleDataBanner query={query} />
      <ScreenBody onRefresh={query.refetch}>
        <AccountHeader>
          {settings?.missingSteps.length === 0 && (
            <IconLine icon="check-decagram" color="go" isBold>
              {t('profile.bookable')}
            </IconLine>
          )}
        </AccountHeader>
        {account && (
          <Button
            label={t('profile.preview')}
            icon="eye-outline"
            variant="outline"
            onPress={() => router.push(`/stylist/${account.id}`)}
          />
        )}
        {settings && <StandingCard settings={settings} />}
        <SectionHeader title={t('profile.business')} />
        <RowGroup>
          {SECTIONS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              iconColor="accent"
              title={t(`${name}.title`)}
              subtitle={t(`${name}.summary`)}
              onPress={() => router.push(`/business/${name}`)}
            />
          ))}
        </RowGroup>
        {settings && <AutoAcceptCard isOn={settings.autoAcceptRegulars} />}
        <SectionHeader title={t('common:tabs.account')} />
        <AccountRows />
      </ScreenBody>
    </TabScreen>
  );
}
