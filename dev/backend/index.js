import { AxiosError, CanceledError } from 'axios';
import { createBackend } from '../../src/services/api/index.js';
import { createMemoryOffice } from './memoryOffice.js';
import { answer, refusal } from './memoryRoutes.js';

const API_URL = 'https://memory.invalid';

const timeOut = () => Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT));

const MODES = {
  succeed: (serve) => serve(),
  timeOut,
  loseReply: (serve) => serve().then(timeOut),
  hang: () => new Promise(() => {}),
  html: () => ({ status: 200, html: '<!doctype html><title>Sign in to this network</title>' }),
};

const responseOf = ({ status, body, html, bytes }) => ({
  status,
  headers: { 'content-type': html === undefined ? 'application/json' : 'text/html' },
  data: html ?? bytes ?? JSON.stringify(body) ?? '',
});

const untilAborted = (reply, signal) =>
  new Promise((resolve, reject) => {
    const abort = () => reject(new CanceledError());
    signal?.addEventListener('abort', abort);
    reply.then(resolve, reject).finally(() => signal?.removeEventListener('abort', abort));
  });

/** The backend's stand-in. It answers below axios, so the app's own client runs as it does on a phone. */
export function createMemoryBackend() {
  const offices = [];
  return {
    addOffice(details) {
      offices.push(createMemoryOffice(details));
      return offices.at(-1);
    },

    /**
     * One phone's line to it. Set `mode` to a name in MODES, to a status to refuse with, or to a function
     * `(request, serve)` that answers either of those or a reply of its own.
     */
    connect() {
      const connection = { mode: 'succeed', requests: [] };

      async function replyTo(request) {
        const serve = () => answer(offices, request);
        const mode = typeof connection.mode === 'function' ? await connection.mode(request, serve) : connection.mode;
        if (typeof mode === 'number') return refusal(mode, `Refused with ${mode}`);
        return typeof mode === 'string' ? MODES[mode](serve) : mode;
      }

      async function adapter({ method, url, headers, data, timeout, signal }) {
        const { origin, pathname } = new URL(url, API_URL);
        const request = { line: `${method} ${pathname}`, origin, headers, timeout };
        connection.requests.push(request);
        return responseOf(await untilAborted(replyTo({ ...request, data }), signal));
      }

      return Object.assign(connection, { backend: createBackend({ apiUrl: API_URL, adapter }) });
    },
  };
}
