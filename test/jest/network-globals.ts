import { Platform } from 'react-native';
import type { FakeRequest, FakeResponse } from '../fake-api/fake-api';
import type { FakeNetwork } from '../fake-api/fake-network';

// Replaces the two globals through which a phone reaches the network, so that the real axios and
// socket.io clients run against the fake API. Each class has only the members that they use.

let network: FakeNetwork;

export function connectNetwork(newNetwork: FakeNetwork) {
  network = newNetwork;
}

type Listener = ((event?: unknown) => void) | null;

class FakeXmlHttpRequest {
  onloadend: Listener = null;
  onerror: Listener = null;
  ontimeout: Listener = null;
  timeout = 0;
  status = 0;
  responseText = '';
  private request: FakeRequest = { method: '', url: '', headers: {} };
  private responseHeaders: FakeResponse['headers'] = {};
  private timeoutTimer?: ReturnType<typeof setTimeout>;
  private isFinished = false;

  open(method: string, url: string) {
    this.request = { method, url, headers: {} };
  }

  setRequestHeader(name: string, value: string) {
    this.request.headers[name.toLowerCase()] = value;
  }

  getAllResponseHeaders() {
    const lines = Object.entries(this.responseHeaders).map((header) => header.join(': '));
    return lines.join('\r\n');
  }

  send(data: unknown) {
    if (typeof data === 'string') this.request.body = JSON.parse(data);
    if (this.timeout) this.timeoutTimer = setTimeout(() => this.reportTimeout(), this.timeout);
    try {
      network.sendRequest(
        this.request,
        (response) => this.receiveResponse(response),
        () => this.finish(this.onerror),
      );
    } catch (error) {
      // The app would handle a thrown error, whereas a console error fails the test.
      console.error(error);
    }
  }

  abort() {
    this.finish(null);
  }

  /** React Native on Android does not recognise OkHttp's call timeout, and reports it as an error. */
  private reportTimeout() {
    this.finish(Platform.OS === 'android' ? this.onerror : this.ontimeout);
  }

  private receiveResponse({ status, headers, json }: FakeResponse) {
    Object.assign(this, { status, responseHeaders: headers, responseText: json });
    this.finish(this.onloadend);
  }

  private finish(listener: Listener) {
    if (this.isFinished) return;
    this.isFinished = true;
    clearTimeout(this.timeoutTimer);
    listener?.();
  }
}

class FakeWebSocket {
  onopen: Listener = null;
  onmessage: Listener = null;
  onerror: Listener = null;
  onclose: Listener = null;
  private connection: ReturnType<FakeNetwork['openSocket']>;

  constructor() {
    setTimeout(() => (this.connection ? this.onopen : this.onerror)?.());
    this.connection = network.openSocket(
      (data) => this.onmessage?.({ data }),
      () => this.onclose?.(),
    );
  }

  send(packet: string) {
    this.connection?.sendPacket(packet);
  }

  close() {
    this.connection?.closeSocket();
  }
}

Object.assign(globalThis, { XMLHttpRequest: FakeXmlHttpRequest, WebSocket: FakeWebSocket });
