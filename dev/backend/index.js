import { AxiosError, CanceledError } from 'axios';
import { createBackend } from '../../src/services/api/index.js';
import { createMemoryOffice } from './memoryOffice.js';
import { createErrorResponse, routeRequest } from './memoryRoutes.js';

const API_URL = 'https://memory.invalid';

const rejectWithTimeout = () => Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT));

const MODES = {
  succeed: (handleRequest) => handleRequest(),
  timeOut: rejectWithTimeout,
  dropResponse: (handleRequest) => handleRequest().then(rejectWithTimeout),
  html: () => ({ status: 200, html: '<!doctype html><title>Sign in to this network</title>' }),
};

function toAxiosResponse({ status, body, html, bytes }, responseType) {
  const content = Buffer.from(html ?? bytes ?? JSON.stringify(body) ?? '');
  return {
    status,
    headers: { 'content-type': html === undefined ? 'application/json' : 'text/html' },
    data: responseType === 'arraybuffer' ? content : content.toString(),
  };
}

const rejectOnAbort = (promise, signal) =>
  new Promise((resolve, reject) => {
    const onAbort = () => reject(new CanceledError());
    signal?.addEventListener('abort', onAbort);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', onAbort));
  });

/** The in-memory backend. It is an axios adapter, so the app's own API client runs unchanged on top of it. */
export function createMemoryBackend() {
  const offices = [];
  return {
    addOffice(details) {
      offices.push(createMemoryOffice(details));
      return offices.at(-1);
    },

    /**
     * Returns one phone's connection: `{ backend, requests, mode }`. Set `mode` to a key of MODES, an error status, a
     * response `{ status, body | html | bytes }`, or a function `(request, handleRequest)` that returns one of those.
     */
    connect() {
      const connection = { mode: 'succeed', requests: [] };

      async function getResponse(request) {
        const handleRequest = () => routeRequest(offices, request);
        const mode =
          typeof connection.mode === 'function' ? await connection.mode(request, handleRequest) : connection.mode;
        if (typeof mode === 'number') return createErrorResponse(mode, `Injected HTTP ${mode}`);
        return typeof mode === 'string' ? MODES[mode](handleRequest) : mode;
      }

      async function adapter({ method, url, headers, data, timeout, signal, responseType }) {
        const { origin, pathname: path } = new URL(url, API_URL);
        const request = { method, origin, path, headers, data, timeout, signal };
        connection.requests.push(request);
        return toAxiosResponse(await rejectOnAbort(getResponse(request), signal), responseType);
      }

      return Object.assign(connection, { backend: createBackend({ apiUrl: API_URL, adapter }) });
    },
  };
}
