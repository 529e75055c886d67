import { licenceInputSchema, type StylistSettings } from '@hearthcut/core/schemas/stylist-settings';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../hooks/use-confirm';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useZodForm } from '../../../hooks/use-zod-form';
import {
  useGetStylistSettingsQuery,
  useSubmitLicenceMutation,
} from '../../../store/api/business-api';
import { FormSkeleton } from '../../common/form-skeleton';
import { QueryState } from '../../common/query-state';
import { DetailScreen } from '../../common/screen';
import { ScreenBody } from '../../common/screen-body';
import { SubmitFooter } from '../../common/submit-footer';
import { Text } from '../../common/text';
import { TextField } from '../../common/text-field';
import { usePhotoUpload } from '../../photos/use-photo-upload';
import { StandingBanner } from '../standing-banner';
import { EquipmentField } from './equipment-field';
import { LicencePhotoField } from './licence-photo-field';

function LicenceForm({ settings }: { settings: StylistSettings }): ReactNode {
  const { t } = useTranslation('business');
  const { status, licence } = settings;
  const confirm = useConfirm();
  const uploader = usePhotoUpload('licence');
  const [submitLicence] = useSubmitLicenceMutation();
  const { control, handleSubmit, showServerError } = useZodForm(licenceInputSchema, {
    number: licence?.number ?? '',
    region: licence?.region ?? '',
    photoId: licence?.photo.id,
    ownEquipment: licence !== null,
  });
  const { isDirty } = useFormState({ control });
  const { leaveWithMessage } = useDiscardGuard(isDirty);

  function confirmNewReview(): Promise<boolean> {
    return confirm({
      title: t('licence.newReview.title'),
      message: t('licence.newReview.message'),
      confirmLabel: t('licence.newReview.confirm'),
    });
  }

  const submitForm = handleSubmit(async (input) => {
    if (status === 'approved' && !(await confirmNewReview())) return;
    const { error } = await submitLicence(input);
    if (error) return showServerError(error);
    leaveWithMessage(t('licence.sent'));
  });

  const isAlreadySubmitted = !isDirty && (status === 'approved' || status === 'pending');
  const footer = (
    <SubmitFooter
      control={control}
      label={t('licence.submit')}
      onPress={submitForm}
      isDisabled={isAlreadySubmitted || uploader.pendingUploads.length > 0}
    />
  );

  return (
    <ScreenBody footer={footer}>
      <StandingBanner settings={settings} />
      <TextField
        control={control}
        name="number"
        label={t('licence.number')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="region"
        label={t('licence.region')}
        hint={t('licence.regionHint')}
        autoCapitalize="words"
      />
      <LicencePhotoField control={control} initialPhoto={licence?.photo} uploader={uploader} />
      <EquipmentField control={control} />
    </ScreenBody>
  );
}

export function LicenceScreen(): ReactNode {
  const { t } = useTranslation('business');
  const query = useGetStylistSettingsQuery();
  return (
    <DetailScreen title={t('licence.title')}>
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {(settings) =>
          settings.status === 'suspended' ? (
            <ScreenBody>
              <StandingBanner settings={settings} />
              <Text color="secondary">{t('licence.locked')}</Text>
            </ScreenBody>
          ) : (
            <LicenceForm settings={settings} />
          )
        }
      </QueryState>
    </DetailScreen>
  );
}
