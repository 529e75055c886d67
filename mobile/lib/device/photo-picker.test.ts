import * as ImagePicker from 'expo-image-picker';
import { DENIED, GRANTED } from '../../../test/jest/device-fixtures';
import { photoPicker } from './photo-picker';

const mockResize = jest.fn();

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async ({ format }: { format: string }) => ({ uri: `${uri}.${format}` }),
      }),
    }),
  },
}));

const imagePicker = jest.mocked(ImagePicker);
const HEIC_ASSET = { uri: 'file:///a.heic', width: 800, height: 600 };

function selectAssets(...assets: ImagePicker.ImagePickerAsset[]) {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
}

test('converts a HEIC photo to a JPEG form part', async () => {
  selectAssets(HEIC_ASSET);

  const uri = 'file:///a.heic.jpeg';
  expect(await photoPicker.pickFromGallery(1)).toEqual({
    status: 'picked',
    photos: [{ previewUri: uri, file: { uri, name: 'photo.jpg', type: 'image/jpeg' } }],
  });
});

test.each([
  { width: 8000, height: 6000, expectedSize: { width: 2048 } },
  { width: 3000, height: 4000, expectedSize: { height: 2048 } },
])('bounds the longer edge of a $width × $height photo', async ({ expectedSize, ...size }) => {
  selectAssets({ ...HEIC_ASSET, ...size });

  await photoPicker.pickFromGallery(1);

  expect(mockResize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small photo', async () => {
  selectAssets(HEIC_ASSET);

  await photoPicker.pickFromGallery(1);

  expect(mockResize).not.toHaveBeenCalled();
});

test('returns at most maxCount photos when the gallery ignores the limit', async () => {
  selectAssets(HEIC_ASSET, HEIC_ASSET, HEIC_ASSET);

  expect(await photoPicker.pickFromGallery(2)).toHaveProperty('photos.length', 2);
});

test('reports a cancelled selection', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickFromGallery(1)).toEqual({ status: 'cancelled' });
});

test('converts a photo from the camera', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [HEIC_ASSET] });

  expect(await photoPicker.takePhoto()).toMatchObject({
    photos: [{ previewUri: 'file:///a.heic.jpeg' }],
  });
});

test('reports denied camera access', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue(DENIED);

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
});
