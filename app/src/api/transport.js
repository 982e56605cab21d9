import axios from 'axios';
import { gzipSync, strToU8 } from 'fflate';
import { ApiError } from './ApiError.js';
import { watchForStall } from './watchForStall.js';

const TIMEOUT_MS = 10_000;

function apiErrorOf(error, watch) {
  const { status, data } = error.response ?? {};
  if (status >= 300) {
    // Without our error body, it is a proxy or a Wi-Fi sign-in page that answered.
    const fallback = status >= 500 ? 'server_error' : 'bad_reply';
    const code = typeof data?.code === 'string' ? data.code : fallback;
    return new ApiError(code, { status, fields: data?.fields });
  }
  const wasHeard = Boolean(watch?.wasHeard || status);
  if (watch?.stalled || error.code === 'ETIMEDOUT') {
    return new ApiError('timeout', { wasHeard });
  }
  return new ApiError(axios.isCancel(error) ? 'cancelled' : 'unreachable', {
    wasHeard,
  });
}

/** The app's one HTTP client. `adapter` lets tests stand in for the line. */
export function createTransport({
  baseUrl,
  getToken,
  onUnauthorized,
  systemGzips = false,
  timeoutMs = TIMEOUT_MS,
  adapter,
}) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
    maxRedirects: 0,
    proxy: false,
    adapter,
  });
  const underWay = new Set();

  async function authorization() {
    const token = await getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  /** A late refusal of an old token must not end the session that replaced it. */
  async function noteRefusedToken(used) {
    if (used === (await authorization()).Authorization) {
      await onUnauthorized?.();
    }
  }

  http.interceptors.request.use(async config => {
    config.headers.set(await authorization());
    if (config.gzipped) {
      config.headers.set('Content-Encoding', 'gzip');
      if (!systemGzips) config.data = gzipSync(strToU8(config.data)).buffer;
    }
    return config;
  });

  /** `transferBytes`, the size of the body, marks a call that may rightly take long. */
  async function request({ transferBytes, isReply, ...config }) {
    const controller = new AbortController();
    const watch =
      transferBytes === undefined
        ? null
        : watchForStall(controller, timeoutMs, transferBytes);
    underWay.add(controller);
    let reply;
    try {
      reply = await http.request({
        ...config,
        ...watch?.options,
        signal: controller.signal,
      });
    } catch (cause) {
      if (!axios.isAxiosError(cause) && !axios.isCancel(cause)) {
        throw cause;
      }
      const error = apiErrorOf(cause, watch);
      if (error.code === 'not_signed_in') {
        await noteRefusedToken(cause.config.headers.get('Authorization'));
      }
      throw error;
    } finally {
      watch?.stop();
      underWay.delete(controller);
    }
    if (!reply.data || typeof reply.data !== 'object' || !isReply(reply.data)) {
      throw new ApiError('bad_reply', { status: reply.status });
    }
    return reply.data;
  }

  return {
    request,
    authorization,
    cancelAll: () => underWay.forEach(controller => controller.abort()),
  };
}
