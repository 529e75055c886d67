import { getFirstName } from '@hearthcut/core/names';
import { calculatePercentage, TIP_PERCENTS } from '@hearthcut/core/pricing';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import { ChoiceTile } from '../common/choice-tile';
import { MoneyField } from '../common/money-field';
import { SectionHeader } from '../common/section-header';
import { Text } from '../common/text';
import type { Tip } from './use-tip';

const TILE_LAYOUT = 'min-w-12 grow';

export function TipPicker({ booking, tip }: { booking: Booking; tip: Tip }): ReactNode {
  const { t } = useTranslation('payments');
  const { formatShortMoney } = useMoney(booking.currency);
  const { subtotalCents } = booking;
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
            className={TILE_LAYOUT}
          />
        ))}
        <ChoiceTile
          icon="pencil-outline"
          caption={t('tip.custom')}
          isSelected={tip.choice === 'custom'}
          onPress={() => tip.setChoice('custom')}
          className={TILE_LAYOUT}
        />
      </View>
      {tip.choice === 'custom' && (
        <MoneyField control={tip.control} name="amount" label={t('tip.field')} autoFocus />
      )}
    </View>
  );
}
