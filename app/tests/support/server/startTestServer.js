import { fork } from 'node:child_process';

import { TEST_CATALOG, TEST_MEDIA_FILES } from '../testCatalog';

export default async function startTestServer() {
  const serverProcess = fork(require.resolve('./serverProcess.mjs'));
  serverProcess.send({ catalog: TEST_CATALOG, mediaFiles: TEST_MEDIA_FILES });

  const { apiUrl } = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });

  process.env.TEST_API_URL = apiUrl;
  globalThis.serverProcess = serverProcess;
}
