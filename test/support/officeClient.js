import { parse } from 'node-html-parser';

/** The visible text of a parsed element, with whitespace collapsed. */
export const getText = (element) => element.textContent.replace(/\s+/g, ' ').trim();

/** URL-encodes `fields`, or builds a multipart body if any value is a Buffer. An array value repeats its field. */
function encodeForm(fields) {
  const entries = Object.entries(fields).flatMap(([name, values]) => [values].flat().map((value) => [name, value]));
  if (!entries.some(([, value]) => Buffer.isBuffer(value))) return new URLSearchParams(entries);
  const formData = new FormData();
  for (const [name, value] of entries) formData.append(name, Buffer.isBuffer(value) ? new Blob([value]) : value);
  return formData;
}

/**
 * An HTTP client for the office pages that stores cookies and follows redirects like a browser.
 * `getPage` and `postForm` resolve to `{ status, headers, path, html, text }`, where `html` is the parsed document.
 */
export function createOfficeClient(serverUrl, defaultHeaders = {}) {
  const cookies = new Map();

  /** Sends one request without following redirects, and resolves to its Response. */
  async function sendRequest(path, { headers, ...options } = {}) {
    const cookie = [...cookies].map(([name, value]) => `${name}=${value}`).join('; ');
    const response = await fetch(serverUrl + path, {
      redirect: 'manual',
      headers: { accept: 'text/html', cookie, ...defaultHeaders, ...headers },
      ...options,
    });
    for (const header of response.headers.getSetCookie()) {
      const [, name, value] = /^([^=]+)=([^;]*)/.exec(header);
      cookies.set(name, value);
    }
    return response;
  }

  async function loadPage(path, options) {
    const response = await sendRequest(path, options);
    const body = await response.text();
    if (response.status === 303) return loadPage(response.headers.get('location'));
    const html = parse(body);
    return { status: response.status, headers: response.headers, path, html, text: getText(html) };
  }

  async function getCsrfToken() {
    const { html } = await loadPage('/sign-in');
    return html.querySelector('[name=_csrf]').getAttribute('value');
  }

  const postForm = async (path, fields) =>
    loadPage(path, { method: 'POST', body: encodeForm({ _csrf: await getCsrfToken(), ...fields }) });

  return {
    cookies,
    sendRequest,
    getCsrfToken,
    postForm,
    getPage: (path) => loadPage(path),
    downloadFile: async (path) => Buffer.from(await (await sendRequest(path)).arrayBuffer()),
  };
}

/** Resolves to a client that is signed in with `officeKey`. */
export async function signInOverHttp(serverUrl, officeKey, defaultHeaders) {
  const client = createOfficeClient(serverUrl, defaultHeaders);
  const { status, path } = await client.postForm('/sign-in', { officeKey });
  if (status !== 200 || path !== '/office') throw new Error(`Sign-in failed with status ${status} at ${path}`);
  return client;
}
