import { Mutex } from 'async-mutex';

const getStorageKey = (companyId) => `pendingCodes.${companyId}`;

const omitCodes = (codes, omittedCodes) =>
  codes.filter((code) => !omittedCodes.some(({ portalToken }) => portalToken === code.portalToken));

/** The setup codes of each company that were scanned but not yet verified by its office, newest first. */
export function createPendingCodes({ device: { keyValue } }) {
  const mutex = new Mutex();

  const list = async (companyId) => JSON.parse(await keyValue.getItem(getStorageKey(companyId))) ?? [];

  const update = (companyId, transform) =>
    mutex.runExclusive(async () => {
      const codes = transform(await list(companyId));
      if (codes.length > 0) await keyValue.setItem(getStorageKey(companyId), JSON.stringify(codes));
      else await keyValue.removeItem(getStorageKey(companyId));
    });

  return {
    list,
    add: (companyId, code) => update(companyId, (codes) => [code, ...omitCodes(codes, [code])]),
    remove: (companyId, removedCodes) => update(companyId, (codes) => omitCodes(codes, removedCodes)),
    clear: (companyId) => update(companyId, () => []),
  };
}
