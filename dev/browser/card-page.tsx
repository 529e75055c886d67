import { useEffect, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { colors, fontFamilies } from '../../mobile/constants/theme';
import type { CardPagePort, CardPageResult } from '../../mobile/lib/device/ports';
import { FrameDialog, showSystemDialog } from './frame-dialog';

interface CardPageDialogProps {
  url: string;
  onClose: (result: CardPageResult) => void;
}

function CardPageDialog({ url, onClose }: CardPageDialogProps): ReactElement {
  const { origin, host } = new URL(url);

  // A frame cannot redirect to the app's scheme, so the dev card page posts a message instead.
  useEffect(() => {
    function handleMessage(event: MessageEvent<{ type?: string } | null>): void {
      if (event.origin === origin && event.data?.type === 'card-saved') onClose('completed');
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [origin, onClose]);

  return (
    <FrameDialog label="Add a card" onCancel={() => onClose('dismissed')}>
      <View style={{ flexDirection: 'row', gap: 16, padding: 16, backgroundColor: colors.bar }}>
        <Pressable role="button" onPress={() => onClose('dismissed')}>
          <Text style={{ color: colors.accent, fontFamily: fontFamilies.bold }}>Close</Text>
        </Pressable>
        <Text style={{ color: colors.secondary, fontFamily: fontFamilies.regular }}>{host}</Text>
      </View>
      <iframe
        title="Card page"
        src={url}
        style={{ flex: 1, border: 0, background: colors.ground }}
      />
    </FrameDialog>
  );
}

export const cardPage: CardPagePort = {
  openCardPage: (url) => showSystemDialog((close) => <CardPageDialog url={url} onClose={close} />),
};
