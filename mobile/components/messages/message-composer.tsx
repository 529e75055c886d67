import { LIMITS } from '@hearthcut/core/limits';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { messageInputSchema } from '@hearthcut/core/schemas/messages';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fontFamilies, fontSizes, MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useIdempotencyKey } from '../../hooks/use-idempotency-key';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useZodForm } from '../../hooks/use-zod-form';
import { toApiError } from '../../lib/api/api-error';
import { useSendMessageMutation } from '../../store/api/messages-api';
import { BaseTextInput } from '../common/base-text-input';
import { FieldError } from '../common/field-error';
import { Icon } from '../common/icon';
import { Spinner } from '../common/spinner';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { QuickReplies } from './quick-replies';

const MAX_LENGTH = LIMITS.maxLongTextLength;
const COUNTER_MIN_LENGTH = MAX_LENGTH * 0.8;

export function MessageComposer({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('messages');
  const isOffline = useIsOffline();
  const [sendMessage] = useSendMessageMutation();
  const { addIdempotencyKey, resetIdempotencyKey } = useIdempotencyKey();
  const { control, handleSubmit, getValues, setValue, setError, reset } = useZodForm(
    messageInputSchema,
    { text: '' },
  );
  const {
    field: { value: draft, onChange },
    fieldState: { error: draftError },
  } = useController({ control, name: 'text' });
  const { isSubmitting } = useFormState({ control });
  const hasDraft = draft.trim() !== '';
  const canSend = hasDraft && !isOffline;
  useDiscardGuard(hasDraft);

  const submitDraft = handleSubmit(async ({ text }) => {
    const sentDraft = getValues('text');
    // The same text keeps its id, so a retry after a lost reply is not delivered twice.
    const { idempotencyKey: id } = addIdempotencyKey({ text });
    const { error } = await sendMessage({ bookingId: booking.id, id, text });
    if (error) {
      setError('text', { message: t('composer.notSent', { cause: toApiError(error).message }) });
      return;
    }
    resetIdempotencyKey();
    // Keeps whatever was typed while the message was being sent.
    reset({ text: getValues('text').replace(sentDraft, '').trimStart() });
  });

  function sendQuickReply(text: string): void {
    setValue('text', text);
    void submitDraft();
  }

  return (
    <>
      {!hasDraft && (
        <QuickReplies status={booking.status} isDisabled={isOffline} onSelect={sendQuickReply} />
      )}
      <FieldError message={draftError?.message} />
      <View className="flex-row items-end gap-2">
        <BaseTextInput
          aria-label={t('composer.label')}
          placeholder={t('composer.label')}
          multiline
          numberOfLines={draft ? undefined : 1}
          value={draft}
          onChangeText={onChange}
          style={styles.input}
        />
        <Touchable
          aria-label={t('composer.send')}
          disabled={!canSend || isSubmitting}
          onPress={() => submitDraft()}
          className={`items-center justify-center rounded-full ${canSend ? 'bg-go' : 'bg-hairline'}`}
        >
          {isSubmitting ? (
            <Spinner color="ground" />
          ) : (
            <Icon name="send" color={canSend ? 'ground' : 'secondary'} />
          )}
        </Touchable>
      </View>
      {draft.length >= COUNTER_MIN_LENGTH && (
        <Text
          variant="meta"
          color={draft.length > MAX_LENGTH ? 'danger' : 'secondary'}
          className="text-right"
        >
          {draft.length}/{MAX_LENGTH}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: 3 * MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderRadius: MIN_TOUCH_TARGET / 2,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: fontSizes.row.fontSize,
  },
});
