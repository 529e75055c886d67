import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '../../common/field-error';
import { ListRow } from '../../common/list-row';
import { RowGroup } from '../../common/row-group';
import { SectionHeader } from '../../common/section-header';
import { formatTimeZone } from '../time-zones';
import type { DetailsControl } from './details-schema';
import { TimeZoneSheet } from './time-zone-sheet';

export function TimeZoneField({ control }: { control: DetailsControl }): ReactNode {
  const { t } = useTranslation(['business', 'common']);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'timeZone' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectTimeZone(timeZone: string): void {
    setIsSheetOpen(false);
    onChange(timeZone);
  }

  return (
    <View className="gap-2">
      <SectionHeader size="small" title={t('timeZone.title')} />
      <RowGroup variant="form">
        <ListRow
          icon="earth"
          title={formatTimeZone(value)}
          subtitle={t('timeZone.hint')}
          actionLabel={t('common:actions.change')}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <FieldError message={error?.message} />
      {isSheetOpen && (
        <TimeZoneSheet
          selectedTimeZone={value}
          onSelect={selectTimeZone}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
