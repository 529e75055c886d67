import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { colors, fontFamilies } from '../../mobile/constants/theme';
import { PickerSheet } from '../../mobile/lib/device/picker-sheet';
import type { SharingPort } from '../../mobile/lib/device/ports';
import { FrameDialog, showSystemDialog } from './frame-dialog';

function ShareDialog({ text, onClose }: { text: string; onClose: () => void }): ReactElement {
  return (
    <FrameDialog label="Share" onCancel={onClose}>
      <PickerSheet
        title="Share"
        confirmLabel="Copy"
        cancelLabel="Close"
        onConfirm={() => navigator.clipboard.writeText(text).then(onClose)}
        onCancel={onClose}
      >
        <Text selectable style={{ color: colors.text, fontFamily: fontFamilies.regular }}>
          {text}
        </Text>
      </PickerSheet>
    </FrameDialog>
  );
}

export const sharing: SharingPort = {
  async shareText(text) {
    await showSystemDialog<void>((close) => <ShareDialog text={text} onClose={close} />);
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
