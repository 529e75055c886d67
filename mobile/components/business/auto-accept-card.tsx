import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useUpdateStylistSettingsMutation } from '../../store/api/business-api';
import { Card } from '../common/card';
import { IconLine } from '../common/icon-line';
import { Switch } from '../common/switch';
import { Text } from '../common/text';

const CONDITIONS = ['returning', 'nothingOwed', 'noColour', 'travelTime'] as const;

export function AutoAcceptCard({ isOn }: { isOn: boolean }): ReactNode {
  const { t } = useTranslation('business');
  const isOffline = useIsOffline();
  const { showError } = useSnackbar();
  const [updateSettings, { isLoading, originalArgs }] = useUpdateStylistSettingsMutation();
  const pendingValue = isLoading ? originalArgs?.autoAcceptRegulars : undefined;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Text variant="row" isBold className="flex-1">
          {t('autoAccept.title')}
        </Text>
        <Switch
          label={t('autoAccept.title')}
          isOn={pendingValue ?? isOn}
          onChange={(autoAcceptRegulars) =>
            updateSettings({ autoAcceptRegulars }).unwrap().catch(showError)
          }
          isDisabled={isOffline || isLoading}
        />
      </View>
      <Text color="secondary">{t('autoAccept.intro')}</Text>
      <View className="gap-1">
        {CONDITIONS.map((condition) => (
          <IconLine key={condition} icon="check">
            {t(`autoAccept.conditions.${condition}`)}
          </IconLine>
        ))}
      </View>
    </Card>
  );
}
