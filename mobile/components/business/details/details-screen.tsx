import type { Point } from '@hearthcut/core/geo';
import { getBasePoint } from '@hearthcut/core/geo';
import { LIMITS } from '@hearthcut/core/limits';
import { formatDecimalAmount } from '@hearthcut/core/money';
import type { StylistSettings } from '@hearthcut/core/schemas/stylist-settings';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useZodForm } from '../../../hooks/use-zod-form';
import {
  useGetStylistSettingsQuery,
  useUpdateStylistSettingsMutation,
} from '../../../store/api/business-api';
import { LocationPicker } from '../../addresses/location-picker';
import { FormSkeleton } from '../../common/form-skeleton';
import { MoneyField } from '../../common/money-field';
import { QueryState } from '../../common/query-state';
import { DetailScreen } from '../../common/screen';
import { ScreenBody } from '../../common/screen-body';
import { SectionHeader } from '../../common/section-header';
import { SubmitFooter } from '../../common/submit-footer';
import { TextField } from '../../common/text-field';
import { AvatarEditor } from '../../photos/avatar-editor';
import { detailsFormSchema } from './details-schema';
import { TimeZoneField } from './time-zone-field';

function DetailsForm({ settings }: { settings: StylistSettings }): ReactNode {
  const { t } = useTranslation(['business', 'common']);
  const [updateSettings] = useUpdateStylistSettingsMutation();
  const { control, handleSubmit, setError, clearErrors, showServerError } = useZodForm(
    detailsFormSchema,
    {
      bio: settings.bio,
      baseLine: settings.baseLine,
      travelFeeCents: formatDecimalAmount(settings.travelFeeCents),
      timeZone: settings.timeZone,
    },
  );
  const [initialBase] = useState(getBasePoint(settings));
  const [base, setBase] = useState(initialBase);
  const { isDirty } = useFormState({ control });
  const { leaveWithMessage } = useDiscardGuard(isDirty || base !== initialBase);

  function moveBase(point: Point | null): void {
    clearErrors('baseLine');
    setBase(point);
  }

  const submitForm = handleSubmit(async (fields) => {
    // A stylist who has not started on the base may save the rest without one.
    if (!base && (initialBase || fields.baseLine)) {
      return setError('baseLine', { message: t('details.pinMissing') }, { shouldFocus: true });
    }
    const { error } = await updateSettings({ ...fields, baseLat: base?.lat, baseLng: base?.lng });
    if (error) return showServerError(error);
    leaveWithMessage(t('details.saved'));
  });

  return (
    <ScreenBody
      footer={
        <SubmitFooter
          control={control}
          label={t('common:actions.saveChanges')}
          onPress={submitForm}
        />
      }
    >
      <AvatarEditor />
      <TextField
        control={control}
        name="bio"
        label={t('details.bio')}
        hint={t('details.bioHint')}
        characterLimit={LIMITS.maxBioLength}
        multiline
      />
      <SectionHeader size="small" title={t('details.travel')} />
      <MoneyField
        control={control}
        name="travelFeeCents"
        label={t('details.travelFee')}
        hint={t('details.travelFeeHint')}
      />
      <LocationPicker
        control={control}
        name="baseLine"
        label={t('details.base')}
        hint={t('details.baseHint')}
        point={base}
        onChange={moveBase}
      />
      <TimeZoneField control={control} />
    </ScreenBody>
  );
}

export function DetailsScreen(): ReactNode {
  const { t } = useTranslation('business');
  const query = useGetStylistSettingsQuery();
  return (
    <DetailScreen title={t('details.title')}>
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {(settings) => <DetailsForm settings={settings} />}
      </QueryState>
    </DetailScreen>
  );
}
