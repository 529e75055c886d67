import { Text } from '../../mobile/components/common/text';
import type { SharingPort } from '../../mobile/lib/device/ports';
import { showSystemSheet, SystemSheet } from './system-sheet';

export const sharing: SharingPort = {
  async shareText(text) {
    await showSystemSheet<void>((close) => (
      <SystemSheet
        title="Share"
        subtitle="On a phone, you choose an app to send this with."
        onClose={close}
      >
        <Text selectable variant="row" className="p-4 pb-8">
          {text}
        </Text>
      </SystemSheet>
    ));
  },

  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  // A download belongs to the user, and the page keeps no copy.
  clearSharedFiles() {},
};
