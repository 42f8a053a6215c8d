import { randomBytes } from 'node:crypto';

export const API_URL = process.env.TEST_API_URL;

const nodeFetch = globalThis.fetch;
let interceptor = null;
let connection = { isOpen: true, requests: [], serverResponses: [] };

/** Sends from a new client address each time, so that tests share no per-IP sign-in limit. */
export function fetchFromServer(url, options = {}) {
  const clientAddress = `10.${randomBytes(3).join('.')}`;
  const headers = { ...options.headers, 'X-Forwarded-For': clientAddress };
  return nodeFetch(url, { ...options, headers });
}

function waitForever() {
  return new Promise(() => {});
}

/** The app's fetch. A request of a terminated app never settles, as if its process had ended. */
export async function fetchFromApp(url, options = {}) {
  const requestConnection = connection;
  if (!requestConnection.isOpen) {
    await waitForever();
  }
  const request = {
    method: options.method ?? 'GET',
    path: new URL(url).pathname,
    body: options.body && JSON.parse(options.body),
    signal: options.signal,
  };
  requestConnection.requests.push(request);
  const forwardRequest = () => {
    const serverResponse = fetchFromServer(url, options);
    requestConnection.serverResponses.push(serverResponse);
    return serverResponse;
  };
  try {
    const response = await (interceptor?.(request, forwardRequest) ?? forwardRequest());
    await response.clone().arrayBuffer();
    return response;
  } finally {
    if (!requestConnection.isOpen) {
      await waitForever();
    }
  }
}

export function closeConnection() {
  connection.isOpen = false;
}

/** Waits until the server has answered the previous launch, as it has after a real relaunch. */
export async function reopenConnection() {
  await Promise.allSettled(connection.serverResponses);
  connection = { isOpen: true, requests: [], serverResponses: [] };
}

/** Returns { method, path, body } for each request since the last launch. */
export function getRequests() {
  return connection.requests;
}

/**
 * Calls handler(request, forwardRequest) for each of the app's requests, until called with null.
 * The handler returns a Response or a promise of one, throws, or returns undefined to forward.
 */
export function interceptRequests(handler) {
  interceptor = handler;
}

export function throwNetworkFailure() {
  throw new TypeError('Network request failed');
}

export function setServerReachable(isReachable) {
  interceptRequests(isReachable ? null : throwNetworkFailure);
}

export function buildErrorResponse(status, code) {
  return new Response(JSON.stringify({ error: { code, message: code } }), { status });
}

/** Answers 503 to each of the app's requests that has failingMethod. */
export function failRequests(failingMethod) {
  interceptRequests(({ method }) =>
    method === failingMethod ? buildErrorResponse(503, 'database_unavailable') : undefined,
  );
}

/** Leaves the request unanswered and advances the clock until the app aborts it. */
export function timeOutRequest({ signal }) {
  while (!signal.aborted) {
    jest.advanceTimersByTime(1000);
  }
  throw signal.reason;
}
