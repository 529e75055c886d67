import { bookingSearchQuerySchema } from '@hearthcut/core/schemas/admin';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../hooks/use-zod-form';
import { useLazyFindBookingsByRefQuery } from '../../store/api/admin-api';
import { Button } from '../common/button';
import { FormError } from '../common/form-error';
import { Sheet } from '../common/sheet';
import { TextField } from '../common/text-field';

export function BookingSearchSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('admin');
  const [findBookingsByRef, { isFetching }] = useLazyFindBookingsByRefQuery();
  const { control, handleSubmit, setError, showServerError } = useZodForm(
    bookingSearchQuerySchema,
    { ref: '' },
  );

  const submitForm = handleSubmit(async ({ ref }) => {
    const { data: [booking] = [], error } = await findBookingsByRef(ref);
    if (error) return showServerError(error);
    if (!booking) return setError('ref', { message: t('search.notFound') });
    onClose();
    router.push(`/admin/booking/${booking.id}`);
  });

  return (
    <Sheet title={t('search.title')} onClose={onClose}>
      <TextField
        control={control}
        name="ref"
        label={t('search.reference')}
        hint={t('search.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      <Button
        label={t('search.submit')}
        size="large"
        onPress={submitForm}
        isLoading={isFetching}
        requiresNetwork
      />
    </Sheet>
  );
}
