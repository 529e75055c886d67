import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../common/progress-bar';
import type { PendingUpload } from './use-photo-upload';

/** The dimmed photo under its progress bar. Give it a size and a radius through `className`. */
export function UploadPreview({
  upload,
  className,
}: {
  upload: PendingUpload;
  className: string;
}): ReactNode {
  const { t } = useTranslation('photos');
  return (
    <View className={`overflow-hidden ${className}`}>
      <Image
        source={upload.photo.previewUri}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 justify-center bg-ground/60 px-4">
        <ProgressBar label={t('uploading')} fraction={upload.fraction} />
      </View>
    </View>
  );
}
