import type { LicenceInput } from '@hearthcut/core/schemas/stylist-settings';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../common/card';
import { FieldError } from '../../common/field-error';
import { Icon } from '../../common/icon';
import { Text } from '../../common/text';
import { Touchable } from '../../common/touchable';

export function EquipmentField({ control }: { control: Control<LicenceInput> }): ReactNode {
  const { t } = useTranslation('business');
  const {
    field: { value: isChecked, onChange },
    fieldState: { error },
  } = useController({ control, name: 'ownEquipment' });
  return (
    <Card variant="form">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        className="flex-row items-center gap-3"
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={isChecked ? 'accent' : 'secondary'}
        />
        <View className="flex-1">
          <Text variant="row" isBold>
            {t('licence.equipment.title')}
          </Text>
          <Text color="secondary">{t('licence.equipment.subtitle')}</Text>
        </View>
      </Touchable>
      <FieldError message={error?.message} />
    </Card>
  );
}
