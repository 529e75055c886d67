import { execa } from 'execa';
import getPort from 'get-port';
import { describeDemoApi, startDemoApi } from './server/start-demo-api';

const DEFAULT_APP_PORT = 8081;

const api = await startDemoApi();
const { hostname } = new URL(api.url);
const appPort = await getPort({ port: DEFAULT_APP_PORT });
console.log(`\nApp          http://${hostname}:${appPort}\n${describeDemoApi(api.url)}\n`);

const bundler = await execa('expo', ['start', '--port', String(appPort)], {
  cwd: import.meta.dirname,
  preferLocal: true,
  stdio: 'inherit',
  reject: false,
  env: {
    EXPO_PUBLIC_API_URL: api.url,
    REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
    // Offline mode omits the Expo account from the manifest, and Expo Go on an iPhone requires it.
    ...(hostname === '127.0.0.1' && { EXPO_OFFLINE: '1' }),
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_TELEMETRY: '1',
  },
});
await api.stop();
process.exitCode = bundler.exitCode;
