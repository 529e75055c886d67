import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPickerPort, PhotoPickResult, PickedPhoto } from './ports';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.85;

/** The server cannot decode HEIC, and a full-size photo is slow to upload on mobile data. */
async function convertToJpeg(asset: ImagePicker.ImagePickerAsset): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_EDGE_PX) {
    context.resize(asset.width > asset.height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();

  // React Native's FormData takes this descriptor in place of a Blob and reads the file natively.
  const file = { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  return { previewUri: uri, file };
}

async function toPickResult(
  result: ImagePicker.ImagePickerResult,
  maxCount: number,
): Promise<PhotoPickResult> {
  if (result.canceled) return { status: 'cancelled' };
  // Some Android gallery apps ignore `selectionLimit`.
  const assets = result.assets.slice(0, maxCount);
  const photos: PickedPhoto[] = [];
  // One at a time: each decoded photo takes about 50 MB.
  for (const asset of assets) photos.push(await convertToJpeg(asset));
  return { status: 'picked', photos };
}

export const photoPicker: PhotoPickerPort = {
  // The system picker needs no permission, because the app receives only the chosen photos.
  async pickFromGallery(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return toPickResult(result, maxCount);
  },

  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return toPickResult(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }), 1);
  },
};
