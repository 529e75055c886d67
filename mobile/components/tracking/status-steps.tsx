import { UNFINISHED_STATUSES, type BookingStatus } from '@hearthcut/core/lifecycle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { STATUS_APPEARANCES } from '../booking-parts/status-label';
import { Icon } from '../common/icon';
import { Text } from '../common/text';

const STEPS: BookingStatus[] = [...UNFINISHED_STATUSES, 'completed'];

/** Five labels share the width of the screen. */
const MAX_LABEL_FONT_SCALE = 1.1;

const APPEARANCES = {
  done: { surface: 'bg-go', iconColor: 'ground', labelColor: 'text' },
  current: { surface: 'bg-accent', iconColor: 'ground', labelColor: 'accent' },
  pending: { surface: 'bg-hairline', iconColor: 'secondary', labelColor: 'secondary' },
} satisfies Record<string, { surface: string; iconColor: ColorName; labelColor: ColorName }>;

function getStepState(index: number, currentIndex: number): keyof typeof APPEARANCES {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'done' : 'pending';
}

/** Half of the line between two steps. */
function Connector({
  toIndex,
  currentIndex,
}: {
  toIndex: number;
  currentIndex: number;
}): ReactNode {
  if (toIndex === 0 || toIndex === STEPS.length) return <View className="flex-1" />;
  return <View className={`h-0.5 flex-1 ${toIndex <= currentIndex ? 'bg-go' : 'bg-hairline'}`} />;
}

export function StatusSteps({ status }: { status: BookingStatus }): ReactNode {
  const { t } = useTranslation(['tracking', 'booking-parts']);
  const currentIndex = STEPS.indexOf(status);
  return (
    <View
      accessible
      role="img"
      aria-label={t('step', {
        number: currentIndex + 1,
        total: STEPS.length,
        status: t(`booking-parts:status.${status}`),
      })}
      className="-mx-2 flex-row"
    >
      {STEPS.map((step, index) => {
        const state = getStepState(index, currentIndex);
        const { surface, iconColor, labelColor } = APPEARANCES[state];
        const icon = state === 'done' ? 'check' : STATUS_APPEARANCES[step].icon;
        return (
          <View key={step} className="grow items-center gap-1">
            <View className="flex-row items-center self-stretch">
              <Connector toIndex={index} currentIndex={currentIndex} />
              <View className={`h-8 w-8 items-center justify-center rounded-full ${surface}`}>
                <Icon name={icon} size={18} color={iconColor} />
              </View>
              <Connector toIndex={index + 1} currentIndex={currentIndex} />
            </View>
            <Text
              variant="meta"
              color={labelColor}
              isBold={state === 'current'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {t(`booking-parts:status.${step}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
