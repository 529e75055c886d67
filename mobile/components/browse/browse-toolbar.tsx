import { formatDate, formatMinuteOfDay } from '@hearthcut/core/time-format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import { usePreferences } from '../../hooks/use-preferences';
import { Chip } from '../common/chip';
import type { IconName } from '../common/icon';
import { IconButton } from '../common/icon-button';
import { SearchField } from '../common/search-field';
import { CategoryChips } from './category-chips';
import { FilterSheet } from './filter-sheet';
import { DEFAULT_FILTERS, type Filters } from './filters';

interface ActiveFilter {
  label: string;
  icon: IconName;
  /** The change that turns it off. */
  removal: Partial<Filters>;
}

/** The category is left out, since its own chip already shows it. */
function useActiveFilters({ maxPrice, date, startMin, sort }: Filters): ActiveFilter[] {
  const { t } = useTranslation('browse');
  const { formatShortMoney } = useMoney();
  const activeFilters: ActiveFilter[] = [];
  if (maxPrice !== undefined) {
    const label = t('filters.upTo', { price: formatShortMoney(maxPrice) });
    activeFilters.push({ label, icon: 'tag-outline', removal: { maxPrice: undefined } });
  }
  if (date) {
    const day = formatDate(date, 'short');
    const label = startMin === undefined ? day : `${day}, ${formatMinuteOfDay(startMin)}`;
    activeFilters.push({
      label,
      icon: 'calendar-blank-outline',
      removal: { date: undefined, startMin: undefined },
    });
  }
  if (sort !== DEFAULT_FILTERS.sort) {
    activeFilters.push({ label: t(`sorts.${sort}`), icon: 'sort', removal: DEFAULT_FILTERS });
  }
  return activeFilters;
}

interface BrowseToolbarProps {
  filters: Filters;
  onFiltersChange: (filters: Filters) => void;
  onSearch: (searchText: string) => void;
  hasCardSizeButton: boolean;
}

export function BrowseToolbar({
  filters,
  onFiltersChange,
  onSearch,
  hasCardSizeButton,
}: BrowseToolbarProps): ReactNode {
  const { t } = useTranslation('browse');
  const [{ cardSize }, updatePreferences] = usePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeFilters = useActiveFilters(filters);
  const activeCount = activeFilters.length + (filters.service ? 1 : 0);

  return (
    <View className="px-4 pb-2">
      <View className="flex-row items-center gap-2 pb-2">
        <SearchField label={t('search')} onSearch={onSearch} className="flex-1" />
        {hasCardSizeButton && (
          <IconButton
            icon={cardSize === 'large' ? 'view-agenda-outline' : 'view-list-outline'}
            label={t(`cardSize.${cardSize}`)}
            variant="accent"
            onPress={() =>
              updatePreferences({ cardSize: cardSize === 'large' ? 'compact' : 'large' })
            }
          />
        )}
        <IconButton
          icon="tune-variant"
          label={activeCount > 0 ? t('filters.openActive', { activeCount }) : t('filters.title')}
          variant="tile"
          color="text"
          badgeCount={activeCount}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <CategoryChips
        value={filters.service}
        onChange={(service) => onFiltersChange({ ...filters, service })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {activeFilters.map(({ label, icon, removal }) => (
          <Chip
            key={icon}
            label={label}
            icon={icon}
            trailingIcon="close"
            accessibilityLabel={t('filters.remove', { label })}
            onPress={() => onFiltersChange({ ...filters, ...removal })}
          />
        ))}
      </ScrollView>
      {isSheetOpen && (
        <FilterSheet
          filters={filters}
          onApply={onFiltersChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
