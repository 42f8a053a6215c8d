import { once } from 'node:events';

export default async function stopTestServer() {
  globalThis.serverProcess.disconnect();
  await once(globalThis.serverProcess, 'exit');
}
