import type { Photo } from '@hearthcut/core/schemas/photos';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { colors, spacing } from '../../constants/theme';
import { ApiImage } from '../common/api-image';
import { Icon } from '../common/icon';
import { IconButton } from '../common/icon-button';
import { Tag } from '../common/tag';
import { Touchable } from '../common/touchable';

function LicencePhotoViewer({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={t('licence.photo')}
      animationType="fade"
      statusBarTranslucent
      onRequestClose={onClose}
    >
      {/* A modal is outside the app's own gesture root on Android. */}
      <GestureHandlerRootView
        style={{ flex: 1, overflow: 'hidden', backgroundColor: colors.scrim }}
      >
        <ResumableZoom>
          <ApiImage
            url={photo.url}
            label={t('licence.photo')}
            contentFit="contain"
            isPrivate
            style={{ width, height }}
          />
        </ResumableZoom>
        <View
          className="absolute inset-x-4 flex-row items-center gap-3"
          style={{ top: top + spacing.medium }}
        >
          <IconButton
            icon="close"
            label={t('common:actions.close')}
            variant="floating"
            onPress={onClose}
          />
          <Tag>{t('licence.zoomHint')}</Tag>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

export function LicencePhoto({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation('admin');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('licence.zoom')} onPress={() => setIsViewerOpen(true)}>
        <ApiImage url={photo.thumbnailUrl} isPrivate className="aspect-video rounded-photo" />
        <View className="absolute bottom-2 right-2 h-11 w-11 items-center justify-center rounded-full bg-ground/90">
          <Icon name="magnify-plus-outline" size={24} color="text" />
        </View>
      </Touchable>
      {isViewerOpen && <LicencePhotoViewer photo={photo} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}
