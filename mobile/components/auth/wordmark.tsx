import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import logo from '../../assets/logo.svg';
import { Text } from '../common/text';

const LOGO_SIZE = { width: 84, height: 84 };

export function Wordmark(): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <View className="items-center gap-1">
      <Image source={logo} accessibilityLabel="" contentFit="contain" style={LOGO_SIZE} />
      <Text role="heading" variant="wordmark">
        {t('wordmark.start')}
        <Text variant="wordmark" color="accent">
          {t('wordmark.end')}
        </Text>
      </Text>
      <Text variant="row" color="secondary" className="text-center">
        {t('tagline')}
      </Text>
    </View>
  );
}
