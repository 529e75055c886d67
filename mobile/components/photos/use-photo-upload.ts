import type { Photo, PhotoKind } from '@hearthcut/core/schemas/photos';
import { useState } from 'react';
import { useSnackbar } from '../../hooks/use-snackbar';
import { isRefusal, toApiError } from '../../lib/api/api-error';
import type { PickedPhoto } from '../../lib/device/ports';
import { useUploadPhotoMutation } from '../../store/api/photos-api';

export interface PendingUpload {
  photo: PickedPhoto;
  /** From 0 to 1. */
  fraction: number;
}

export interface PhotoUploader {
  /** Uploads one at a time, and resolves to those that were saved. A failure shows a snackbar. */
  uploadPhotos: (photos: PickedPhoto[]) => Promise<Photo[]>;
  pendingUploads: PendingUpload[];
  /** Those worth passing to `uploadPhotos` again. A photo from the camera exists nowhere else. */
  failedPhotos: PickedPhoto[];
}

export function usePhotoUpload(kind: PhotoKind): PhotoUploader {
  const { showError } = useSnackbar();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [pendingUploads, setPendingUploads] = useState<PendingUpload[]>([]);
  const [failedPhotos, setFailedPhotos] = useState<PickedPhoto[]>([]);

  function recordProgress(photo: PickedPhoto, fraction: number): void {
    setPendingUploads((uploads) =>
      uploads.map((upload) => (upload.photo === photo ? { photo, fraction } : upload)),
    );
  }

  async function uploadPhotos(photos: PickedPhoto[]): Promise<Photo[]> {
    setPendingUploads((uploads) => [
      ...uploads,
      ...photos.map((photo) => ({ photo, fraction: 0 })),
    ]);
    setFailedPhotos((failed) => failed.filter((photo) => !photos.includes(photo)));
    const savedPhotos: Photo[] = [];
    for (const photo of photos) {
      const { data, error } = await uploadPhoto({
        kind,
        file: photo.file,
        onProgress: (fraction) => recordProgress(photo, fraction),
      });
      setPendingUploads((uploads) => uploads.filter((upload) => upload.photo !== photo));
      if (data) savedPhotos.push(data);
      else showError(error);
      if (error && !isRefusal(toApiError(error))) setFailedPhotos((failed) => [...failed, photo]);
    }
    return savedPhotos;
  }

  return { uploadPhotos, pendingUploads, failedPhotos };
}
