import type { PhotoPickerPort, PhotoPickResult } from '../../mobile/lib/device/ports';

async function pickImageFiles(maxCount: number): Promise<PhotoPickResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png,image/webp';
  input.multiple = maxCount > 1;
  input.hidden = true;
  document.body.append(input);

  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const photos = Array.from(input.files ?? [])
    .slice(0, maxCount)
    .map((file) => ({ file, previewUri: URL.createObjectURL(file) }));
  return photos.length > 0 ? { status: 'picked', photos } : { status: 'cancelled' };
}

export const photoPicker: PhotoPickerPort = {
  pickFromGallery: pickImageFiles,
  takePhoto: () => pickImageFiles(1),
};
