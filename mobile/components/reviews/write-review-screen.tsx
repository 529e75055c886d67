import { findAction } from '@hearthcut/core/booking-actions';
import { LIMITS } from '@hearthcut/core/limits';
import { getFirstName } from '@hearthcut/core/names';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { reviewInputSchema } from '@hearthcut/core/schemas/reviews';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useZodForm } from '../../hooks/use-zod-form';
import { useCreateReviewMutation } from '../../store/api/reviews-api';
import { useRouteBooking } from '../booking-parts/booking-query-state';
import { formatServiceNames } from '../booking-parts/service-names';
import { Avatar } from '../common/avatar';
import { EmptyState } from '../common/empty-state';
import { FieldError } from '../common/field-error';
import { QueryState } from '../common/query-state';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { Skeleton, SkeletonBlock } from '../common/skeleton';
import { SubmitFooter } from '../common/submit-footer';
import { Text } from '../common/text';
import { TextField } from '../common/text-field';
import { StarInput } from './star-input';

function ReviewForm({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('reviews');
  const { formatDay } = useVisitTime();
  const [createReview] = useCreateReviewMutation();
  const { control, handleSubmit, showServerError } = useZodForm(reviewInputSchema, {
    bookingId: booking.id,
    rating: 0,
    text: '',
  });
  const { field: ratingField, fieldState: ratingState } = useController({
    control,
    name: 'rating',
  });
  const { isDirty } = useFormState({ control });
  const { leaveWithMessage } = useDiscardGuard(isDirty);

  const postReview = handleSubmit(async (input) => {
    const { error } = await createReview(input);
    if (error) return showServerError(error);
    leaveWithMessage(t('write.posted'));
  });

  const { stylist, items, startAt, timeZone } = booking;
  return (
    <ScreenBody
      footer={
        <SubmitFooter
          control={control}
          note={t('write.note')}
          label={t('write.submit')}
          onPress={postReview}
        />
      }
    >
      <View className="items-center gap-2 py-3">
        <Avatar name={stylist.name} photoUrl={stylist.photoUrl} size={88} />
        <Text variant="section" className="text-center">
          {t('write.question', { name: getFirstName(stylist.name) })}
        </Text>
        <Text color="secondary" className="text-center">
          {formatServiceNames(items)} · {formatDay(startAt, timeZone)}
        </Text>
        <StarInput rating={ratingField.value} onChange={ratingField.onChange} />
        <FieldError message={ratingState.error?.message} />
      </View>
      <TextField
        control={control}
        name="text"
        label={t('write.text')}
        hint={t('write.textHint')}
        characterLimit={LIMITS.maxLongTextLength}
        multiline
      />
    </ScreenBody>
  );
}

function ReviewClosed({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('reviews');
  const action = {
    label: t('write.readReviews', { name: getFirstName(booking.stylist.name) }),
    onPress: () => router.replace(`/stylist/${booking.stylistId}/reviews`),
  };
  return booking.reviewRating === null ? (
    <EmptyState
      drawing="calendar"
      title={t('write.closed')}
      message={t('write.closedMessage')}
      action={action}
    />
  ) : (
    <EmptyState drawing="check" title={t('write.alreadyReviewed')} action={action} />
  );
}

function ReviewFormSkeleton(): ReactNode {
  return (
    <Skeleton className="items-center px-4 py-3">
      <SkeletonBlock isRound className="h-22 w-22" />
      <SkeletonBlock className="h-6 w-4/5" />
      <SkeletonBlock className="h-11 w-3/5" />
      <SkeletonBlock className="h-28 w-full" />
    </Skeleton>
  );
}

export function WriteReviewScreen(): ReactNode {
  const { t } = useTranslation('reviews');
  const query = useRouteBooking();
  return (
    <DetailScreen title={t('write.title')}>
      <QueryState query={query} skeleton={<ReviewFormSkeleton />}>
        {(booking) =>
          findAction(booking, 'review') ? (
            <ReviewForm booking={booking} />
          ) : (
            <ReviewClosed booking={booking} />
          )
        }
      </QueryState>
    </DetailScreen>
  );
}
