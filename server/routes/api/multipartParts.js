import { limitBodySize } from '../../plugins/limitBodySize.js';
import { invalidField, Refusal } from '../../Refusal.js';

const MAX_FIELD_NAME_LENGTH = 100;

/** An error while reading the request is caused by the client, so it becomes a 400. */
async function* refuseOnReadError(source) {
  try {
    yield* source;
  } catch (error) {
    throw error instanceof Refusal ? error : invalidField('body', `malformed multipart/form-data (${error.message})`);
  }
}

/** Yields `{ field, isFile, chunks }` for each part of the request's body. Throws a Refusal for a bad body. */
export async function* readMultipartParts(request, maxBodyBytes) {
  if (!request.isMultipart()) throw invalidField('body', 'not multipart/form-data');
  // The parser would wait forever for a `close` event that has already fired.
  if (request.raw.destroyed) throw invalidField('body', 'the request was aborted');
  limitBodySize(request, maxBodyBytes);

  for await (const { fieldname, filename, file } of refuseOnReadError(request.parts())) {
    if (!fieldname) throw invalidField('body', 'a part has no name');
    yield {
      field: fieldname.slice(0, MAX_FIELD_NAME_LENGTH),
      isFile: filename !== undefined,
      chunks: refuseOnReadError(file),
    };
  }
}
