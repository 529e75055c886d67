import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../common/card';
import { Icon } from '../common/icon';
import { Screen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { SectionHeader } from '../common/section-header';
import { Text } from '../common/text';
import { CodeForm } from './code-form';
import { PhoneForm } from './phone-form';
import { Wordmark } from './wordmark';

const BENEFITS = [
  { name: 'licences', icon: 'check-decagram-outline' },
  { name: 'equipment', icon: 'bag-suitcase-outline' },
  { name: 'price', icon: 'tag-outline' },
] as const;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const [{ phone, isCodeSent }, setProgress] = useState({ phone: '', isCodeSent: false });
  return (
    <Screen>
      <ScreenBody>
        <View className="grow justify-center gap-9 py-6">
          <Wordmark />
          <Card variant="form" className="gap-3 p-4">
            <SectionHeader title={t('signIn.title')} />
            {isCodeSent ? (
              <CodeForm
                phone={phone}
                onChangePhone={() => setProgress({ phone, isCodeSent: false })}
              />
            ) : (
              <PhoneForm
                initialPhone={phone}
                onCodeSent={(sentTo) => setProgress({ phone: sentTo, isCodeSent: true })}
              />
            )}
          </Card>
          <View className="flex-row gap-2">
            {BENEFITS.map(({ name, icon }) => (
              <View key={name} className="flex-1 items-center gap-1.5">
                <Icon name={icon} size={22} />
                <Text variant="meta" color="secondary" className="text-center">
                  {t(`benefits.${name}`)}
                </Text>
              </View>
            ))}
          </View>
        </View>
      </ScreenBody>
    </Screen>
  );
}
