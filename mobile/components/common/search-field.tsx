import { LIMITS } from '@hearthcut/core/limits';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, fontFamilies, fontSizes, MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { BaseTextInput } from './base-text-input';
import { Icon } from './icon';
import { IconButton } from './icon-button';

const DEBOUNCE_MS = 300;

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: MIN_TOUCH_TARGET,
  paddingHorizontal: spacing.small,
  color: colors.text,
  fontFamily: fontFamilies.regular,
  fontSize: fontSizes.row.fontSize,
};

interface SearchFieldProps {
  /** The placeholder, also read by screen readers. */
  label: string;
  /** Receives the trimmed text once typing pauses. To clear the field, change its `key`. */
  onSearch: (searchText: string) => void;
  className?: string;
}

export function SearchField({ label, onSearch, className = '' }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    if (text === null) return undefined;
    const timer = setTimeout(() => reportSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View
      className={`flex-row items-center rounded-card border bg-raised pl-3 ${isFocused ? 'border-accent' : 'border-hairline'} ${className}`}
    >
      <Icon name="magnify" size={22} color="accent" />
      <BaseTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text ?? ''}
        onChangeText={setText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={LIMITS.maxNameLength}
        autoCorrect={false}
        returnKeyType="search"
        style={INPUT_STYLE}
      />
      {text ? (
        <IconButton
          icon="close"
          label={t('actions.clearSearch')}
          color="secondary"
          onPress={() => setText('')}
        />
      ) : null}
    </View>
  );
}
