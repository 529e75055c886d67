import { Image, type ImageContentFit } from 'expo-image';
import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { MOTION_DURATION_MS } from '../../constants/theme';
import { useApiClient } from '../../hooks/use-api-client';

interface ApiImageProps extends Pick<ViewProps, 'className' | 'style'> {
  /** Relative to the API's address. */
  url: string;
  /** Omit it for a decorative picture. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Sends the access token and keeps the picture off the disk, as a licence photo requires. */
  isPrivate?: boolean;
}

/** A photo from the API. Give it a size through `className` or `style`. */
export function ApiImage({
  url,
  label = '',
  contentFit = 'cover',
  isPrivate = false,
  className = '',
  style,
}: ApiImageProps): ReactNode {
  const { apiUrl, session } = useApiClient();
  const accessToken = useSyncExternalStore(session.subscribe, () =>
    isPrivate ? session.getCredentials()?.accessToken : undefined,
  );
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined;
  return (
    <View
      className={`overflow-hidden ${contentFit === 'cover' ? 'bg-raised' : ''} ${className}`}
      style={style}
    >
      <Image
        source={{ uri: apiUrl + url, headers }}
        accessible={label !== ''}
        accessibilityLabel={label}
        contentFit={contentFit}
        cachePolicy={isPrivate ? 'none' : 'memory-disk'}
        recyclingKey={url}
        transition={MOTION_DURATION_MS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
