import { LIMITS } from '@hearthcut/core/limits';
import { formatPhone } from '@hearthcut/core/phone';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OtpInput, type OtpInputRef, type Theme } from 'react-native-otp-entry';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, fontFamilies, fontSizes, radii, spacing } from '../../constants/theme';
import { useApiClient } from '../../hooks/use-api-client';
import { isRefusal, toApiError } from '../../lib/api/api-error';
import { useVerifyCodeMutation } from '../../store/api/account-api';
import { Button } from '../common/button';
import { FieldError } from '../common/field-error';
import { ListRow } from '../common/list-row';
import { Spinner } from '../common/spinner';
import { Text } from '../common/text';
import { ResendButton } from './resend-button';

const CODE_BOX_THEME: Theme = {
  containerStyle: { gap: spacing.small },
  pinCodeContainerStyle: {
    flex: 1,
    height: 56,
    borderRadius: radii.card,
    borderColor: colors.outline,
  },
  focusedPinCodeContainerStyle: { borderWidth: 2 },
  pinCodeTextStyle: { ...fontSizes.hero, color: colors.text, fontFamily: fontFamilies.bold },
  focusStickStyle: { height: 24 },
};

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
  const isMotionReduced = useReducedMotion();
  const inputRef = useRef<OtpInputRef>(null);
  const failure = error && toApiError(error);

  function clearCode(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
  }

  async function submitCode(code: string): Promise<void> {
    const result = await verifyCode({ phone, code });
    if (result.data) await session.saveTokens(result.data);
    else if (isRefusal(toApiError(result.error))) clearCode();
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
      <OtpInput
        ref={inputRef}
        hideStick={isMotionReduced}
        numberOfDigits={LIMITS.signInCodeLength}
        type="numeric"
        onFilled={submitCode}
        focusColor={colors.accent}
        textInputProps={{ 'aria-label': t('code.label'), keyboardAppearance: 'dark' }}
        textProps={{ maxFontSizeMultiplier: 1.4 }}
        theme={CODE_BOX_THEME}
      />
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
