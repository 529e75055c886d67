import { LIMITS } from '@hearthcut/core/limits';
import type { BookingItem } from '@hearthcut/core/schemas/bookings';
import type { Service } from '@hearthcut/core/schemas/services';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdultNotice } from '../bookings/adult-notice';
import type { ButtonProps } from '../common/button';
import { Chip } from '../common/chip';
import { IconButton } from '../common/icon-button';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import { SectionHeader } from '../common/section-header';
import { Sheet } from '../common/sheet';
import { Text } from '../common/text';
import type { DraftItem } from './draft';
import { RecipientSheet } from './recipient-sheet';
import { ServiceList } from './service-list';
import { ServiceSummary } from './service-summary';

interface ItemRowProps {
  item: BookingItem;
  onChooseRecipient: () => void;
  onRemove: () => void;
}

function ItemRow({ item, onChooseRecipient, onRemove }: ItemRowProps): ReactNode {
  const { t } = useTranslation('booking-form');
  const { nameSnapshot: service, forName } = item;
  const recipient = forName ? t('items.forName', { name: forName }) : t('items.forMe');
  return (
    <ListRow
      title={service}
      subtitle={<ServiceSummary service={item} />}
      trailing={
        <>
          <Chip
            label={recipient}
            accessibilityLabel={t('items.recipientLabel', { recipient, service })}
            trailingIcon="chevron-down"
            onPress={onChooseRecipient}
            className="max-w-[45%]"
          />
          <IconButton
            icon="close"
            color="secondary"
            label={t('items.remove', { service })}
            onPress={onRemove}
            className="-mx-2.5"
          />
        </>
      }
    />
  );
}

interface ItemsSectionProps {
  services: readonly Service[];
  items: readonly BookingItem[];
  onChange: (items: DraftItem[]) => void;
}

/** The chosen services and who each is for. With none chosen, it shows the whole list instead. */
export function ItemsSection({ services, items, onChange }: ItemsSectionProps): ReactNode {
  const { t } = useTranslation('booking-form');
  const [isAdding, setIsAdding] = useState(false);
  const [recipientIndex, setRecipientIndex] = useState<number | null>(null);

  function addItem(item: DraftItem): void {
    onChange([...items, item]);
    setIsAdding(false);
  }

  function setRecipient(forName: string | null): void {
    onChange(items.map((item, index) => (index === recipientIndex ? { ...item, forName } : item)));
    setRecipientIndex(null);
  }

  const serviceList = <ServiceList services={services} items={items} onAdd={addItem} />;
  if (items.length === 0) {
    return (
      <View className="gap-2">
        <SectionHeader size="small" title={t('items.choose')} />
        {serviceList}
      </View>
    );
  }

  const addAction: ButtonProps = {
    label: t('items.add'),
    icon: 'plus',
    onPress: () => setIsAdding(true),
    isDisabled: items.length >= LIMITS.maxBookingItems,
  };
  return (
    <View className="gap-2">
      <SectionHeader size="small" title={t('items.title')} action={addAction} />
      <RowGroup>
        {items.map((item, index) => (
          <ItemRow
            key={index}
            item={item}
            onChooseRecipient={() => setRecipientIndex(index)}
            onRemove={() => onChange(items.filter((other) => other !== item))}
          />
        ))}
      </RowGroup>
      <AdultNotice items={items} />
      {isAdding && (
        <Sheet title={t('items.add')} onClose={() => setIsAdding(false)}>
          <Text color="secondary">{t('items.sheetHint')}</Text>
          {serviceList}
        </Sheet>
      )}
      {recipientIndex !== null && (
        <RecipientSheet
          selectedName={items[recipientIndex]?.forName ?? null}
          draftNames={items.flatMap(({ forName }) => forName ?? [])}
          onSelect={setRecipient}
          onClose={() => setRecipientIndex(null)}
        />
      )}
    </View>
  );
}
