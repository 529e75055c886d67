import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing');

const RECEIPT = {
  name: 'receipt.pdf',
  mimeType: 'application/pdf',
  bytes: Uint8Array.of(1, 2, 255),
};

function getLastSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('opens the share sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Amara is due at 14:00');

  expect(share).toHaveBeenCalledWith({ message: 'Amara is due at 14:00' });
});

test('shares a file under its name and MIME type', async () => {
  await sharing.shareFile(RECEIPT);

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/receipt\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('replaces the bytes of an earlier file with the same name', async () => {
  await sharing.shareFile(RECEIPT);

  await sharing.shareFile({ ...RECEIPT, bytes: Uint8Array.of(7) });

  expect([...(await getLastSharedFile().bytes())]).toEqual([7]);
});

test('deletes the shared files when they are cleared', async () => {
  await sharing.shareFile(RECEIPT);

  sharing.clearSharedFiles();

  expect(getLastSharedFile().exists).toBe(false);
});
