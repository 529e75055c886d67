import { geocodeQuerySchema, type GeocodeMatch } from '@hearthcut/core/schemas/addresses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../hooks/use-zod-form';
import { useLazyGeocodeAddressQuery } from '../../store/api/addresses-api';
import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { FormError } from '../common/form-error';
import { TextField } from '../common/text-field';

/** Asks for the town when a typed address was not found. `onFind` receives at least one match. */
export function TownForm({ onFind }: { onFind: (matches: GeocodeMatch[]) => void }): ReactNode {
  const { t } = useTranslation('addresses');
  const [geocodeAddress, { isFetching }] = useLazyGeocodeAddressQuery();
  const { control, handleSubmit, setError, showServerError } = useZodForm(geocodeQuerySchema, {
    text: '',
  });

  const findTown = handleSubmit(async ({ text }) => {
    const { data: matches = [], error } = await geocodeAddress(text);
    if (error) showServerError(error);
    else if (matches.length === 0) setError('text', { message: t('picker.townNotFound') });
    else onFind(matches);
  });

  return (
    <>
      <Banner
        tone="warning"
        icon="map-search-outline"
        title={t('picker.notFoundTitle')}
        message={t('picker.notFoundMessage')}
      />
      <TextField
        control={control}
        name="text"
        label={t('picker.town')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => findTown()}
      />
      <FormError control={control} />
      <Button
        label={t('picker.findTown')}
        isLoading={isFetching}
        requiresNetwork
        onPress={findTown}
      />
    </>
  );
}
