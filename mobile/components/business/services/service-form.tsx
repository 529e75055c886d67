import { formatDecimalAmount } from '@hearthcut/core/money';
import { typedMoneySchema } from '@hearthcut/core/schemas/common';
import {
  SERVICE_CATEGORIES,
  serviceInputSchema,
  type Service,
} from '@hearthcut/core/schemas/services';
import { formatDuration } from '@hearthcut/core/time-format';
import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { useConfirm } from '../../../hooks/use-confirm';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useZodForm } from '../../../hooks/use-zod-form';
import {
  useCreateServiceMutation,
  useDeleteServiceMutation,
  useUpdateServiceMutation,
} from '../../../store/api/business-api';
import { Button } from '../../common/button';
import { ChipGroup } from '../../common/chip-group';
import { FieldError } from '../../common/field-error';
import { MoneyField } from '../../common/money-field';
import { ScreenBody } from '../../common/screen-body';
import { SectionHeader } from '../../common/section-header';
import { SubmitFooter } from '../../common/submit-footer';
import { TextField } from '../../common/text-field';
import { PriceSplit } from './price-split';

const serviceFormSchema = serviceInputSchema.extend({
  priceCents: typedMoneySchema.pipe(serviceInputSchema.shape.priceCents),
  durationMin: z.string().transform(Number).pipe(serviceInputSchema.shape.durationMin),
});

interface ServiceFormProps {
  /** Undefined for a new service. */
  service: Service | undefined;
  travelFeeCents: number;
}

export function ServiceForm({ service, travelFeeCents }: ServiceFormProps): ReactNode {
  const { t } = useTranslation(['business', 'common']);
  const confirm = useConfirm();
  const [createService] = useCreateServiceMutation();
  const [updateService] = useUpdateServiceMutation();
  const [deleteService, { isLoading: isDeleting }] = useDeleteServiceMutation();
  const { control, handleSubmit, showServerError } = useZodForm(serviceFormSchema, {
    category: service?.category,
    name: service?.name ?? '',
    priceCents: service ? formatDecimalAmount(service.priceCents) : '',
    durationMin: service ? String(service.durationMin) : '',
  });
  const category = useController({ control, name: 'category' });
  const [typedPrice, typedDuration] = useWatch({ control, name: ['priceCents', 'durationMin'] });
  const { isDirty } = useFormState({ control });
  const { leaveWithMessage } = useDiscardGuard(isDirty);
  const priceCents = serviceFormSchema.shape.priceCents.safeParse(typedPrice).data;
  const durationMin = serviceFormSchema.shape.durationMin.safeParse(typedDuration).data;

  const submitForm = handleSubmit(async (input) => {
    const { error } = await (service
      ? updateService({ serviceId: service.id, ...input })
      : createService(input));
    if (error) showServerError(error);
    else leaveWithMessage(t('service.saved'));
  });

  async function confirmDeletion({ id, name }: Service): Promise<void> {
    const isConfirmed = await confirm({
      title: t('service.deleteQuestion', { name }),
      message: t('service.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    const { error } = await deleteService(id);
    if (error) showServerError(error);
    else leaveWithMessage(t('service.deleted'));
  }

  return (
    <ScreenBody
      footer={<SubmitFooter control={control} label={t('service.save')} onPress={submitForm} />}
    >
      <View className="gap-1">
        <SectionHeader size="small" title={t('service.category')} />
        <ChipGroup
          label={t('service.category')}
          options={SERVICE_CATEGORIES.map((value) => ({
            value,
            label: t(`common:categories.${value}`),
          }))}
          layout="scroll"
          value={category.field.value}
          onChange={category.field.onChange}
        />
        <FieldError message={category.fieldState.error?.message} />
      </View>
      <TextField
        control={control}
        name="name"
        label={t('service.name')}
        hint={t('service.nameHint')}
      />
      <MoneyField
        control={control}
        name="priceCents"
        label={t('service.price')}
        hint={service && t('service.priceHint')}
      />
      <TextField
        control={control}
        name="durationMin"
        label={t('service.duration')}
        hint={
          durationMin
            ? t('service.durationPreview', { duration: formatDuration(durationMin) })
            : t('service.durationHint')
        }
        inputMode="numeric"
        returnKeyType="done"
      />
      <PriceSplit priceCents={priceCents} travelFeeCents={travelFeeCents} />
      {service && (
        <Button
          label={t('service.delete')}
          icon="trash-can-outline"
          variant="danger"
          onPress={() => confirmDeletion(service)}
          isLoading={isDeleting}
          requiresNetwork
        />
      )}
    </ScreenBody>
  );
}
