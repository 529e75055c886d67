import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors, type ColorName } from '../../constants/theme';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} />;
}
