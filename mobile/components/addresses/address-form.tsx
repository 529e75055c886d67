import type { Point } from '@hearthcut/core/geo';
import { LIMITS } from '@hearthcut/core/limits';
import { addressInputSchema, type Address } from '@hearthcut/core/schemas/addresses';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/use-confirm';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useZodForm } from '../../hooks/use-zod-form';
import {
  useCreateAddressMutation,
  useDeleteAddressMutation,
  useUpdateAddressMutation,
} from '../../store/api/addresses-api';
import { Button } from '../common/button';
import { ChipGroup } from '../common/chip-group';
import { ScreenBody } from '../common/screen-body';
import { SubmitFooter } from '../common/submit-footer';
import { TextField } from '../common/text-field';
import { LocationPicker } from './location-picker';
import { useBrowseOrigin } from './use-browse-origin';

const SUGGESTED_LABEL_KEYS = ['home', 'work', 'family'] as const;

const addressFormSchema = addressInputSchema.omit({ lat: true, lng: true });

interface AddressFormProps {
  /** Omitted for a new address. */
  address?: Address;
  isFirstAddress: boolean;
}

export function AddressForm({ address, isFirstAddress }: AddressFormProps): ReactNode {
  const { t } = useTranslation(['addresses', 'common']);
  const confirm = useConfirm();
  const { showError } = useSnackbar();
  const { chooseAddress } = useBrowseOrigin();
  const [createAddress] = useCreateAddressMutation();
  const [updateAddress] = useUpdateAddressMutation();
  const [deleteAddress, { isLoading: isDeleting }] = useDeleteAddressMutation();

  const [point, setPoint] = useState<Point | null>(address ?? null);
  const { control, handleSubmit, setValue, showServerError } = useZodForm(addressFormSchema, {
    label: address?.label ?? (isFirstAddress ? t('form.labels.home') : ''),
    line: address?.line ?? '',
    notes: address?.notes ?? '',
  });
  const label = useWatch({ control, name: 'label' });
  const { isDirty } = useFormState({ control });
  const isPinMoved = point?.lat !== address?.lat || point?.lng !== address?.lng;
  const { leaveWithMessage } = useDiscardGuard(isDirty || isPinMoved);

  const saveAddress = handleSubmit(async (fields) => {
    if (!point) return;
    const input = { ...fields, lat: point.lat, lng: point.lng };
    const { data: saved, error } = await (address
      ? updateAddress({ ...input, addressId: address.id })
      : createAddress(input));
    if (!saved) return showServerError(error);
    if (!address) chooseAddress(saved);
    leaveWithMessage(t('form.saved'));
  });

  async function confirmDeletion({ id, label: savedLabel }: Address): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title', { label: savedLabel }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    const { error } = await deleteAddress(id);
    if (error) showError(error);
    else leaveWithMessage(t('delete.done'));
  }

  const suggestedLabels = SUGGESTED_LABEL_KEYS.map((key) => t(`form.labels.${key}`));
  return (
    <ScreenBody
      footer={
        <SubmitFooter
          control={control}
          note={t('form.privacy')}
          label={t('form.save')}
          onPress={saveAddress}
          isDisabled={!point}
        />
      }
    >
      <LocationPicker
        control={control}
        name="line"
        label={t('form.line')}
        hint={t('form.lineHint')}
        point={point}
        onChange={setPoint}
      />
      {point && (
        <>
          <TextField
            control={control}
            name="label"
            label={t('form.label')}
            autoCapitalize="words"
          />
          <ChipGroup<string>
            label={t('form.suggestedLabels')}
            options={suggestedLabels.map((value) => ({ value, label: value }))}
            value={label}
            onChange={(value) =>
              setValue('label', value, { shouldDirty: true, shouldValidate: true })
            }
          />
          <TextField
            control={control}
            name="notes"
            label={t('form.notes')}
            hint={t('form.notesHint')}
            characterLimit={LIMITS.maxNotesLength}
            multiline
          />
        </>
      )}
      {address && (
        <Button
          label={t('delete.action')}
          icon="trash-can-outline"
          variant="danger"
          isLoading={isDeleting}
          requiresNetwork
          onPress={() => confirmDeletion(address)}
        />
      )}
    </ScreenBody>
  );
}
