import { formatPhone } from '@hearthcut/core/phone';
import { codeRequestSchema } from '@hearthcut/core/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../hooks/use-zod-form';
import { useRequestCodeMutation } from '../../store/api/account-api';
import { Button } from '../common/button';
import { FormError } from '../common/form-error';
import { Text } from '../common/text';
import { TextField } from '../common/text-field';

interface PhoneFormProps {
  initialPhone: string;
  /** Receives the number in E.164 form. */
  onCodeSent: (phone: string) => void;
}

export function PhoneForm({ initialPhone, onCodeSent }: PhoneFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const { control, handleSubmit, showServerError } = useZodForm(codeRequestSchema, {
    phone: formatPhone(initialPhone),
  });

  const submitForm = handleSubmit(async ({ phone }) => {
    const { error } = await requestCode({ phone });
    if (error) showServerError(error);
    else onCodeSent(phone);
  });

  return (
    <>
      <Text color="secondary">{t('signIn.intro')}</Text>
      <TextField
        control={control}
        name="phone"
        label={t('signIn.phone')}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
        backgroundColor="field"
      />
      <FormError control={control} />
      <Button
        label={t('signIn.sendCode')}
        size="large"
        onPress={submitForm}
        isLoading={isLoading}
        requiresNetwork
      />
    </>
  );
}
