import axios, { type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { fetch } from 'expo/fetch';

/** The timeout covers the response's headers only, because a large body takes minutes. */
async function fetchHeaders(config: InternalAxiosRequestConfig): ReturnType<typeof fetch> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  config.signal?.addEventListener?.('abort', abortRequest);
  const timer = setTimeout(abortRequest, config.timeout);
  try {
    return await fetch(axios.getUri(config), {
      method: config.method?.toUpperCase(),
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data,
      signal: controller.signal,
    });
  } catch (error) {
    throw AxiosError.from(error, controller.signal.aborted ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK, config);
  } finally {
    clearTimeout(timer);
  }
}

/** Responds with a ReadableStream. On React Native, axios's own adapters hold the whole body in memory. */
export const streamAdapter: AxiosAdapter = async (config) => {
  const fetchResponse = await fetchHeaders(config);
  const { ok, status, statusText, headers } = fetchResponse;
  const data = ok ? fetchResponse.body : await fetchResponse.json().catch(() => undefined);
  const response: AxiosResponse = { config, status, statusText, headers: Object.fromEntries(headers), data };
  if (!ok) throw new AxiosError(`HTTP ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  return response;
};
