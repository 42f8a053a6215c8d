import { once } from 'node:events';

import { millisecondsInDay } from 'date-fns/constants';
import express from 'express';

export const SUBSCRIPTION_PERIOD_MS = 30 * millisecondsInDay;

/** Serves router on a loopback port. While `failureStatus` is set, every request gets that status. */
export async function startStoreApiMock(router) {
  const mock = { requestCount: 0, failureStatus: null };
  const app = express();
  app.use((request, response, next) => {
    mock.requestCount += 1;
    if (mock.failureStatus) {
      response.sendStatus(mock.failureStatus);
    } else {
      next();
    }
  });
  app.use(router);

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  mock.url = `http://127.0.0.1:${server.address().port}`;
  mock.stop = () => server.close();
  return mock;
}
