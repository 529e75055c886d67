import type { StylistSettings } from '@hearthcut/core/schemas/stylist-settings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../common/button';
import { SetupChecklist } from './setup-checklist';
import { StandingBanner } from './standing-banner';

/** What keeps clients from booking this stylist. It renders nothing for a bookable one. */
export function StandingCard({ settings }: { settings: StylistSettings }): ReactNode {
  const { t } = useTranslation('business');
  const { status, missingSteps } = settings;
  if (missingSteps.length === 0) return null;
  return (
    <View className="gap-3">
      {status !== 'approved' && (
        <StandingBanner settings={settings}>
          {(status === 'unsubmitted' || status === 'rejected') && (
            <Button
              label={t(`standing.${status}.action`)}
              onPress={() => router.push('/business/licence')}
            />
          )}
        </StandingBanner>
      )}
      {status !== 'suspended' && <SetupChecklist missingSteps={missingSteps} />}
    </View>
  );
}
