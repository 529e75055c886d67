import { SERVICE_CATEGORIES, type ServiceCategory } from '@hearthcut/core/schemas/services';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../common/chip-group';

interface CategoryChipsProps {
  value: ServiceCategory | undefined;
  onChange: (category: ServiceCategory | undefined) => void;
}

export function CategoryChips(props: CategoryChipsProps): ReactNode {
  const { t } = useTranslation(['browse', 'common']);
  const options = [
    { value: undefined, label: t('filters.allCategories') },
    ...SERVICE_CATEGORIES.map((value) => ({ value, label: t(`common:categories.${value}`) })),
  ];
  return (
    <ChipGroup<ServiceCategory | undefined>
      label={t('filters.category')}
      layout="scroll"
      options={options}
      {...props}
    />
  );
}
