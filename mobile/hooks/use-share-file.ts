import { useState } from 'react';
import { useDevice } from '../lib/device/device-context';
import { useApiClient } from './use-api-client';
import { useSnackbar } from './use-snackbar';

interface ApiFile {
  /** Relative to the API's address, such as `/me/earnings.csv`. */
  url: string;
  name: string;
  mimeType: string;
}

/** Downloads a file as the signed-in user and opens the share sheet. A failure shows a snackbar. */
export function useShareFile(): { shareFile: (file: ApiFile) => void; isSharing: boolean } {
  const { sendRequest } = useApiClient();
  const { sharing } = useDevice();
  const { showError } = useSnackbar();
  const [isSharing, setIsSharing] = useState(false);

  async function downloadAndShare({ url, name, mimeType }: ApiFile): Promise<void> {
    const buffer = await sendRequest<ArrayBuffer>({ url, responseType: 'arraybuffer' });
    await sharing.shareFile({ name, mimeType, bytes: new Uint8Array(buffer) });
  }

  return {
    async shareFile(file) {
      setIsSharing(true);
      await downloadAndShare(file).catch(showError);
      setIsSharing(false);
    },
    isSharing,
  };
}
