import { formatPhone } from '@hearthcut/core/phone';
import { accountUpdateSchema, type Account } from '@hearthcut/core/schemas/accounts';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useZodForm } from '../../hooks/use-zod-form';
import { useGetAccountQuery, useUpdateAccountMutation } from '../../store/api/account-api';
import { FormSkeleton } from '../common/form-skeleton';
import { ListRow } from '../common/list-row';
import { QueryState } from '../common/query-state';
import { RowGroup } from '../common/row-group';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { SubmitFooter } from '../common/submit-footer';
import { TextField } from '../common/text-field';
import { AvatarEditor } from '../photos/avatar-editor';

function AccountForm({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const [updateAccount] = useUpdateAccountMutation();
  const { control, handleSubmit, showServerError } = useZodForm(accountUpdateSchema, {
    name: account.name,
  });
  const { isDirty } = useFormState({ control });
  const { leaveWithMessage } = useDiscardGuard(isDirty);

  const submitForm = handleSubmit(async (update) => {
    const { error } = await updateAccount(update);
    if (error) return showServerError(error);
    leaveWithMessage(t('edit.saved'));
  });

  return (
    <ScreenBody
      footer={
        <SubmitFooter
          control={control}
          label={t('common:actions.saveChanges')}
          onPress={submitForm}
        />
      }
    >
      <View className="py-3">
        <AvatarEditor />
      </View>
      <TextField
        control={control}
        name="name"
        label={t('edit.name')}
        hint={account.role === 'client' ? t('edit.nameHint') : undefined}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <RowGroup>
        <ListRow
          icon="cellphone"
          title={formatPhone(account.phone)}
          subtitle={t('edit.phoneNote')}
        />
      </RowGroup>
    </ScreenBody>
  );
}

export function EditAccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const query = useGetAccountQuery();
  return (
    <DetailScreen title={t('edit.title')}>
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {(account) => <AccountForm account={account} />}
      </QueryState>
    </DetailScreen>
  );
}
