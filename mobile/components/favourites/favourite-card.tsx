import { getFirstName } from '@hearthcut/core/names';
import type { Favourite } from '@hearthcut/core/schemas/favourites';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVisitTime } from '../../hooks/use-visit-time';
import { formatServiceNames } from '../booking-parts/service-names';
import { Avatar } from '../common/avatar';
import { Button } from '../common/button';
import { ButtonRow } from '../common/button-row';
import { Card } from '../common/card';
import { IconLine } from '../common/icon-line';
import { Text } from '../common/text';
import { RatingSummary } from '../reviews/rating-summary';
import { UnavailableBanner } from '../stylist-profile/unavailable-banner';
import { FavouriteButton } from './favourite-button';

function LastBooking({ favourite: { name, lastBooking } }: { favourite: Favourite }): ReactNode {
  const { t } = useTranslation('favourites');
  const { formatDay } = useVisitTime();
  if (!lastBooking) {
    return (
      <IconLine icon="calendar-blank-outline" color="secondary">
        {t('noBooking', { name: getFirstName(name) })}
      </IconLine>
    );
  }
  return (
    <View className="gap-1">
      <IconLine icon="content-cut">{formatServiceNames(lastBooking.items)}</IconLine>
      <IconLine icon="history" color="secondary">
        {t('lastBooking', { day: formatDay(lastBooking.startAt, lastBooking.timeZone) })}
      </IconLine>
    </View>
  );
}

export function FavouriteCard({ favourite }: { favourite: Favourite }): ReactNode {
  const { t } = useTranslation('favourites');
  const { id, name, photoUrl, isBookable, lastBooking } = favourite;
  const bookingPath = lastBooking
    ? `/client/book/${id}?fromBookingId=${lastBooking.id}`
    : `/client/book/${id}`;
  return (
    <Card role="group" aria-label={name}>
      <View className="flex-row items-center gap-3">
        <View className={isBookable ? '' : 'opacity-40'}>
          <Avatar name={name} photoUrl={photoUrl} size={56} />
        </View>
        <View className="flex-1">
          <Text variant="header" numberOfLines={2}>
            {name}
          </Text>
          <RatingSummary stylist={favourite} variant="short" />
        </View>
        <FavouriteButton stylistId={id} name={name} isFavourite />
      </View>
      {isBookable ? (
        <>
          <LastBooking favourite={favourite} />
          <ButtonRow>
            <Button
              label={t('profile')}
              accessibilityLabel={t('profileOf', { name })}
              variant="outline"
              onPress={() => router.push(`/stylist/${id}`)}
            />
            <Button
              label={t(lastBooking ? 'rebook' : 'book')}
              accessibilityLabel={t(lastBooking ? 'rebookNamed' : 'bookNamed', { name })}
              icon={lastBooking ? 'repeat' : undefined}
              requiresNetwork
              onPress={() => router.push(bookingPath)}
            />
          </ButtonRow>
        </>
      ) : (
        <UnavailableBanner stylistName={name} />
      )}
    </Card>
  );
}
