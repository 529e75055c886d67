import { useEffect, type ReactElement } from 'react';
import type { CardPagePort, CardPageResult } from '../../mobile/lib/device/ports';
import { showSystemSheet, SystemSheet } from './system-sheet';

interface CardPageSheetProps {
  url: string;
  onClose: (result: CardPageResult) => void;
}

function CardPageSheet({ url, onClose }: CardPageSheetProps): ReactElement {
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
    <SystemSheet title="Add a card" subtitle={host} onClose={() => onClose('dismissed')}>
      <iframe title="Card page" src={url} style={{ height: '100vh', minHeight: 0, border: 0 }} />
    </SystemSheet>
  );
}

export const cardPage: CardPagePort = {
  openCardPage: (url) => showSystemSheet((close) => <CardPageSheet url={url} onClose={close} />),
};
