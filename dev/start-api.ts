import closeWithGrace from 'close-with-grace';
import { describeDemoApi, startDemoApi } from './server/start-demo-api';

const api = await startDemoApi();
console.log(describeDemoApi(api.url));

closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  await api.stop();
});
