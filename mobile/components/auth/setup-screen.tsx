import { formatPhone } from '@hearthcut/core/phone';
import { accountSetupSchema } from '@hearthcut/core/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useApiClient } from '../../hooks/use-api-client';
import { useZodForm } from '../../hooks/use-zod-form';
import { toApiError } from '../../lib/api/api-error';
import { useSetUpAccountMutation } from '../../store/api/account-api';
import { Button } from '../common/button';
import { Screen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { SubmitFooter } from '../common/submit-footer';
import { Text } from '../common/text';
import { TextField } from '../common/text-field';
import { AvatarEditor } from '../photos/avatar-editor';
import { RoleField } from './role-field';

export function SetupScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const account = useAccount();
  const { session } = useApiClient();
  const [setUpAccount] = useSetUpAccountMutation();
  const { control, handleSubmit, showServerError } = useZodForm(accountSetupSchema, { name: '' });

  const submitForm = handleSubmit(async (setup) => {
    const { data: tokens, error } = await setUpAccount(setup);
    if (tokens) return session.saveTokens(tokens);
    if (toApiError(error).code !== 'role_already_chosen') return showServerError(error);
    // The reply to an earlier attempt was lost. A refreshed token carries the role.
    await session.getAccessToken(session.getCredentials()?.accessToken).catch(showServerError);
  });

  const footer = <SubmitFooter control={control} label={t('setup.submit')} onPress={submitForm} />;

  return (
    <Screen>
      <ScreenBody footer={footer}>
        <View className="grow gap-6 pt-10">
          <View className="gap-1">
            <Text role="heading" variant="hero" className="text-center">
              {t('setup.title')}
            </Text>
            <Text variant="row" color="secondary" className="text-center">
              {t('setup.intro')}
            </Text>
          </View>
          <AvatarEditor />
          <TextField
            control={control}
            name="name"
            label={t('setup.name')}
            autoComplete="name"
            autoCapitalize="words"
            returnKeyType="done"
          />
          <RoleField control={control} />
        </View>
        <View className="flex-row flex-wrap items-center justify-center gap-x-2">
          {account && (
            <Text color="secondary">
              {t('setup.signedInAs', { phone: formatPhone(account.phone) })}
            </Text>
          )}
          <Button label={t('setup.signOut')} variant="link" onPress={session.signOut} />
        </View>
      </ScreenBody>
    </Screen>
  );
}
