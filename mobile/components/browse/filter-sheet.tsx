import { formatDecimalAmount } from '@hearthcut/core/money';
import { typedMoneySchema } from '@hearthcut/core/schemas/common';
import { serviceInputSchema } from '@hearthcut/core/schemas/services';
import { browseSortSchema } from '@hearthcut/core/schemas/stylists';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { useMoney } from '../../hooks/use-money';
import { useZodForm } from '../../hooks/use-zod-form';
import { Button } from '../common/button';
import { ButtonRow } from '../common/button-row';
import { ChipGroup } from '../common/chip-group';
import { MoneyField } from '../common/money-field';
import { SectionHeader } from '../common/section-header';
import { Sheet } from '../common/sheet';
import { CategoryChips } from './category-chips';
import { DEFAULT_FILTERS, type Filters } from './filters';
import { TimeFilter } from './time-filter';

const SUGGESTED_PRICES_CENTS = [2000, 3000, 4000, 6000, 10_000];

const priceFormSchema = z.object({
  maxPrice: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(typedMoneySchema.pipe(serviceInputSchema.shape.priceCents).optional()),
});

function toPriceText(priceCents: number | undefined): string {
  return priceCents === undefined ? '' : formatDecimalAmount(priceCents).replace('.00', '');
}

interface FilterSheetProps {
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

/** Edits a draft of `filters`, which closing the sheet discards. */
export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation('browse');
  const { formatShortMoney } = useMoney();
  const [draft, setDraft] = useState(filters);
  const { control, handleSubmit, setValue } = useZodForm(priceFormSchema, {
    maxPrice: toPriceText(filters.maxPrice),
  });
  const priceText = useWatch({ control, name: 'maxPrice' });

  function setPriceText(text: string): void {
    setValue('maxPrice', text, { shouldValidate: true });
  }

  function resetDraft(): void {
    setDraft(DEFAULT_FILTERS);
    setPriceText('');
  }

  const applyDraft = handleSubmit(({ maxPrice }) => {
    onApply({ ...draft, maxPrice });
    onClose();
  });

  const priceOptions = [
    { value: '', label: t('filters.anyPrice') },
    ...SUGGESTED_PRICES_CENTS.map((priceCents) => ({
      value: toPriceText(priceCents),
      label: formatShortMoney(priceCents),
    })),
  ];
  const sortOptions = browseSortSchema.options.map((value) => ({
    value,
    label: t(`sorts.${value}`),
  }));

  return (
    <Sheet title={t('filters.title')} onClose={onClose}>
      <View>
        <SectionHeader size="small" title={t('filters.sort')} />
        <ChipGroup
          layout="scroll"
          label={t('filters.sort')}
          options={sortOptions}
          value={draft.sort}
          onChange={(sort) => setDraft({ ...draft, sort })}
        />
      </View>
      <View>
        <SectionHeader size="small" title={t('filters.category')} />
        <CategoryChips
          value={draft.service}
          onChange={(service) => setDraft({ ...draft, service })}
        />
      </View>
      <TimeFilter
        date={draft.date}
        startMin={draft.startMin}
        onChange={(choice) => setDraft({ ...draft, ...choice })}
      />
      <View>
        <SectionHeader size="small" title={t('filters.price')} />
        <ChipGroup
          layout="scroll"
          label={t('filters.price')}
          options={priceOptions}
          value={priceText}
          onChange={setPriceText}
        />
        <MoneyField
          control={control}
          name="maxPrice"
          label={t('filters.maxPrice')}
          hint={t('filters.maxPriceHint')}
          onSubmitEditing={() => applyDraft()}
        />
      </View>
      <ButtonRow>
        <Button label={t('filters.reset')} variant="muted" size="large" onPress={resetDraft} />
        <Button label={t('filters.apply')} size="large" onPress={applyDraft} />
      </ButtonRow>
    </Sheet>
  );
}
