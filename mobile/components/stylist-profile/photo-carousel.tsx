import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { ApiImage } from '../common/api-image';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { usePageSize } from './use-page-size';

const MAX_DOT_COUNT = 6;

interface PhotoCarouselProps {
  urls: string[];
  stylistName: string;
  onIndexChange: (index: number) => void;
  onPress: () => void;
}

/** Fills its parent. Only the first photo is mounted until the client swipes. */
export function PhotoCarousel({
  urls,
  stylistName,
  onIndexChange,
  onPress,
}: PhotoCarouselProps): ReactNode {
  const { t } = useTranslation('stylist-profile');
  const [pageSize, measurePage] = usePageSize();
  const [lastMountedIndex, setLastMountedIndex] = useState(0);

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / pageSize.width);
    onIndexChange(index);
    setLastMountedIndex(Math.max(lastMountedIndex, index + 1));
  }

  return (
    <ScrollView
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={64}
      onScroll={trackScroll}
      onLayout={measurePage}
      style={StyleSheet.absoluteFill}
    >
      {urls.map((url, index) => (
        <View key={url} style={pageSize}>
          {index <= lastMountedIndex && (
            <Touchable
              aria-label={t('photos.photo', {
                name: stylistName,
                number: index + 1,
                total: urls.length,
              })}
              onPress={() => onPress()}
              className="flex-1"
            >
              <ApiImage url={url} className="flex-1" />
            </Touchable>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

export function PageIndicator({
  index,
  pageCount,
}: {
  index: number;
  pageCount: number;
}): ReactNode {
  const { t } = useTranslation('stylist-profile');
  if (pageCount < 2) return null;
  return (
    <View
      aria-hidden
      className="min-h-4.5 flex-row items-center gap-1 rounded-full bg-ground/75 px-2"
    >
      {pageCount > MAX_DOT_COUNT ? (
        <Text variant="meta" isBold>
          {t('photos.counter', { number: index + 1, total: pageCount })}
        </Text>
      ) : (
        Array.from({ length: pageCount }, (_, dotIndex) => (
          <View
            key={dotIndex}
            className={`h-1.5 w-1.5 rounded-full ${dotIndex === index ? 'bg-accent' : 'bg-secondary'}`}
          />
        ))
      )}
    </View>
  );
}
