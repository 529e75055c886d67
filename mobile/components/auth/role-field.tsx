import { partyRoleSchema, type AccountSetup } from '@hearthcut/core/schemas/accounts';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../common/banner';
import { ChoiceTile } from '../common/choice-tile';
import { FieldError } from '../common/field-error';
import { SectionHeader } from '../common/section-header';

const ROLE_ICONS = { client: 'home-heart', stylist: 'content-cut' } as const;

export function RoleField({ control }: { control: Control<AccountSetup, unknown> }): ReactNode {
  const { t } = useTranslation('auth');
  const { field, fieldState } = useController({ control, name: 'role' });
  return (
    <View className="gap-2">
      <SectionHeader size="small" title={t('setup.role')} />
      <View role="radiogroup" aria-label={t('setup.role')} className="flex-row gap-2">
        {partyRoleSchema.options.map((role) => (
          <ChoiceTile
            key={role}
            icon={ROLE_ICONS[role]}
            label={t(`setup.${role}.label`)}
            labelVariant="row"
            caption={t(`setup.${role}.caption`)}
            isSelected={field.value === role}
            onPress={() => field.onChange(role)}
            className="flex-1 gap-0.5 py-4"
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
      {field.value === 'stylist' && (
        <Banner tone="info" icon="card-account-details-outline" message={t('setup.stylistNext')} />
      )}
    </View>
  );
}
