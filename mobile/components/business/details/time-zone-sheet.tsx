import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVisitTime } from '../../../hooks/use-visit-time';
import { ListRow } from '../../common/list-row';
import { RowGroup } from '../../common/row-group';
import { SearchField } from '../../common/search-field';
import { Sheet } from '../../common/sheet';
import { Text } from '../../common/text';
import { formatTimeZone, searchTimeZones } from '../time-zones';

/** As many rows as fit above the keyboard. */
const MAX_VISIBLE_MATCHES = 5;

interface TimeZoneSheetProps {
  selectedTimeZone: string;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({
  selectedTimeZone,
  onSelect,
  onClose,
}: TimeZoneSheetProps): ReactNode {
  const { t } = useTranslation('business');
  const { deviceTimeZone } = useVisitTime();
  const [searchText, setSearchText] = useState('');
  const options = searchText
    ? searchTimeZones(searchText).map(({ timeZone, country }) => ({ timeZone, caption: country }))
    : [...new Set([selectedTimeZone, deviceTimeZone])].map((timeZone) => ({
        timeZone,
        caption: timeZone === deviceTimeZone ? t('timeZone.device') : '',
      }));

  return (
    <Sheet title={t('timeZone.title')} onClose={onClose}>
      <SearchField label={t('timeZone.search')} onSearch={setSearchText} />
      {options.length === 0 ? (
        <Text color="secondary">{t('timeZone.noMatch')}</Text>
      ) : (
        <RowGroup role="radiogroup" aria-label={t('timeZone.title')}>
          {options.slice(0, MAX_VISIBLE_MATCHES).map(({ timeZone, caption }) => (
            <ListRow
              key={timeZone + caption}
              title={formatTimeZone(timeZone)}
              subtitle={caption}
              isSelected={timeZone === selectedTimeZone}
              onPress={() => onSelect(timeZone)}
            />
          ))}
        </RowGroup>
      )}
      {options.length > MAX_VISIBLE_MATCHES && <Text color="secondary">{t('timeZone.more')}</Text>}
    </Sheet>
  );
}
