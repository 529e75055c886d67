import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import { formatDuration } from '@hearthcut/core/time-format';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../common/button';
import { SectionHeader } from '../common/section-header';
import { Text } from '../common/text';
import { AllInPrice } from './all-in-price';

export function ProfileServices({
  profile,
  canBook,
}: {
  profile: StylistProfile;
  canBook: boolean;
}): ReactNode {
  const { t } = useTranslation('stylist-profile');
  const { date } = useLocalSearchParams<{ date?: string }>();

  function openBookingForm(serviceId: string): void {
    router.push({ pathname: `/client/book/${profile.id}`, params: { serviceId, date } });
  }

  return (
    <View>
      <SectionHeader title={t('services.title')} />
      {profile.services.length === 0 && (
        <Text color="secondary" className="pt-2">
          {t('services.empty')}
        </Text>
      )}
      {profile.services.map((service) => (
        <View
          key={service.id}
          className="flex-row items-center gap-3 border-b border-hairline py-2.5"
        >
          <View className="flex-1">
            <Text variant="row" isBold>
              {service.name}
              <Text color="secondary"> · {formatDuration(service.durationMin)}</Text>
            </Text>
            <AllInPrice priceCents={service.priceCents} travelFeeCents={profile.travelFeeCents} />
          </View>
          {canBook && (
            <View className="min-w-19">
              <Button
                label={t('services.book')}
                accessibilityLabel={t('services.bookNamed', { service: service.name })}
                requiresNetwork
                onPress={() => openBookingForm(service.id)}
              />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
