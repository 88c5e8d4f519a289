import useServiceQuery from './useServiceQuery.js';

/** A stored file's address for an image; null until it is known, and for no path. */
export default function useFileUri(path) {
  const options = { enabled: Boolean(path), live: false };
  return useServiceQuery(['fileUri', path], ({ device }) => device.files.uriOf(path), options).data ?? null;
}
