import { once } from 'node:events';
import { connect } from 'node:net';
import { onTestFinished } from 'vitest';
import { waitUntil } from '../support/wait-until';

/** A TCP connection to the API, for what `fetch` cannot send. It never closes its own side. */
export async function openRawConnection(apiUrl: string) {
  const { hostname, port } = new URL(apiUrl);
  const socket = connect({ host: hostname, port: Number(port), allowHalfOpen: true });
  onTestFinished(() => void socket.destroy());
  let receivedText = '';
  socket.setEncoding('utf8').on('data', (chunk) => (receivedText += chunk));
  await once(socket, 'connect');
  // A reset is one of the ways in which the server closes the connection.
  socket.on('error', () => undefined);

  return {
    write: (text: string) => socket.write(text),
    waitForText: (text: string) => waitUntil(() => receivedText.includes(text)),
    /** The JSON body of the last reply, once the server has closed the connection. */
    readLastBody: async () => {
      await waitUntil(() => !socket.readable);
      return JSON.parse(receivedText.slice(receivedText.lastIndexOf('\r\n\r\n')));
    },
  };
}
