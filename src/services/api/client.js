import { create } from 'axios';
import BackendError from './BackendError.js';

const READ_TIMEOUT_MS = 15000;

/** The JSON of a reply: null when it is empty, and undefined when it is anything else, such as a hotspot's page. */
function bodyOf({ data, headers }) {
  if (!data) return /html/i.test(headers['content-type'] ?? '') ? undefined : null;
  try {
    return JSON.parse(data);
  } catch {
    return undefined;
  }
}

export const companyPath = (link, resource) => `/companies/${encodeURIComponent(link.remoteCompanyId)}/${resource}`;

/** The one axios client. Whatever goes wrong leaves it as a BackendError. */
export function createClient({ apiUrl, ...axiosOptions }) {
  const http = create({ baseURL: apiUrl, timeout: READ_TIMEOUT_MS, validateStatus: () => true, ...axiosOptions });

  async function send({ link, headers, ...request }) {
    if (!apiUrl) throw new BackendError('noAddress');
    const authorization = link && { Authorization: `Bearer ${link.portalToken}` };
    const response = await http.request({ ...request, headers: { ...authorization, ...headers } }).catch((cause) => {
      throw new BackendError('unreachable', { cause });
    });
    if (response.status < 200 || response.status > 299) throw BackendError.ofRefusal(response.status, bodyOf(response));
    return response;
  }

  return {
    /** Answers the reply as the Yup `schema` reads it. */
    async json(request, schema) {
      const body = bodyOf(await send({ ...request, responseType: 'text' }));
      if (body === undefined) throw new BackendError('malformed');
      try {
        return schema.validateSync(body, { stripUnknown: true });
      } catch (cause) {
        throw new BackendError('malformed', { cause });
      }
    },

    bytes: async (request) => new Uint8Array((await send({ ...request, responseType: 'arraybuffer' })).data),
  };
}
