import { NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Resolves to { response, text }, or rejects with a NetworkError. The timeout covers the body. */
export async function fetchText(url, { timeoutMs = DEFAULT_TIMEOUT_MS, ...options } = {}) {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...options, signal: abortController.signal });
    return { response, text: await response.text() };
  } catch (error) {
    throw new NetworkError(`No response from ${url}`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
