import { getFirstName } from '@hearthcut/core/names';
import { calculatePercentage, TIP_PERCENTS } from '@hearthcut/core/pricing';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import { ChoiceTile } from '../common/choice-tile';
import { MoneyField } from '../common/money-field';
import { SectionHeader } from '../common/section-header';
import { Text } from '../common/text';
import type { Tip } from './use-tip';

/** Above this font scale, five tiles no longer fit in one row. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

export function TipPicker({ booking, tip }: { booking: Booking; tip: Tip }): ReactNode {
  const { t } = useTranslation('payments');
  const { formatShortMoney } = useMoney(booking.currency);
  const { fontScale } = useWindowDimensions();
  const { subtotalCents } = booking;
  const tileLayout = fontScale > MAX_SINGLE_ROW_FONT_SCALE ? 'grow basis-24' : 'flex-1';
  return (
    <View className="gap-3">
      <View>
        <SectionHeader title={t('tip.title')} />
        <Text color="secondary">
          {t('tip.basis', {
            count: booking.items.length,
            subtotal: formatShortMoney(subtotalCents),
            name: getFirstName(booking.stylist.name),
          })}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('tip.title')} className="flex-row flex-wrap gap-2">
        {TIP_PERCENTS.map((percent) => (
          <ChoiceTile
            key={percent}
            label={t('tip.percent', { percent })}
            caption={
              percent === 0
                ? t('tip.none')
                : formatShortMoney(calculatePercentage(subtotalCents, percent))
            }
            isSelected={tip.choice === percent}
            onPress={() => tip.setChoice(percent)}
            className={tileLayout}
          />
        ))}
        <ChoiceTile
          icon="pencil-outline"
          caption={t('tip.custom')}
          isSelected={tip.choice === 'custom'}
          onPress={() => tip.setChoice('custom')}
          className={tileLayout}
        />
      </View>
      {tip.choice === 'custom' && (
        <MoneyField control={tip.control} name="amount" label={t('tip.field')} autoFocus />
      )}
    </View>
  );
}
