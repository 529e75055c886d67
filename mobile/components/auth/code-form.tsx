import { LIMITS } from '@hearthcut/core/limits';
import { formatPhone } from '@hearthcut/core/phone';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useApiClient } from '../../hooks/use-api-client';
import { isRefusal, toApiError } from '../../lib/api/api-error';
import { useVerifyCodeMutation } from '../../store/api/account-api';
import { Button } from '../common/button';
import { FieldError } from '../common/field-error';
import { ListRow } from '../common/list-row';
import { Spinner } from '../common/spinner';
import { Text } from '../common/text';
import { CodeInput } from './code-input';
import { ResendButton } from './resend-button';

export function CodeForm({
  phone,
  onChangePhone,
}: {
  phone: string;
  onChangePhone: () => void;
}): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { session } = useApiClient();
  const [verifyCode, { isLoading, error, originalArgs, reset }] = useVerifyCodeMutation();
  const [typedCode, setTypedCode] = useState('');
  const inputRef = useRef<TextInput>(null);
  const failure = error && toApiError(error);

  function clearCode(): void {
    setTypedCode('');
    inputRef.current?.focus();
  }

  async function submitCode(code: string): Promise<void> {
    const result = await verifyCode({ phone, code });
    if (result.data) await session.saveTokens(result.data);
    else if (isRefusal(toApiError(result.error))) clearCode();
  }

  function changeCode(code: string): void {
    setTypedCode(code);
    if (code.length === LIMITS.signInCodeLength && code !== typedCode) void submitCode(code);
  }

  return (
    <>
      <ListRow
        icon="cellphone"
        title={formatPhone(phone)}
        actionLabel={t('common:actions.change')}
        onPress={onChangePhone}
        className="rounded-card border border-outline px-3"
      />
      <Text color="secondary">{t('code.intro')}</Text>
      <CodeInput ref={inputRef} code={typedCode} onChange={changeCode} />
      <FieldError message={failure?.message} />
      {failure && !isRefusal(failure) && originalArgs && (
        <Button label={t('common:actions.retry')} onPress={() => submitCode(originalArgs.code)} />
      )}
      <View className="-my-2 flex-row flex-wrap items-center gap-x-2">
        {isLoading && <Spinner />}
        <Text color="secondary" className="grow">
          {isLoading
            ? t('code.checking')
            : t('code.lifetime', { minutes: LIMITS.signInCodeLifetimeMin })}
        </Text>
        <ResendButton
          phone={phone}
          onResent={() => {
            reset();
            clearCode();
          }}
        />
      </View>
    </>
  );
}
