import { isDeepStrictEqual } from 'node:util';
import fastifyPlugin from 'fastify-plugin';
import { omitBlankValues } from './urls.js';

const MAX_RECORDED_EXPORTS = 20;

/** The conditions of `filter` that restrict which open reports match. */
function getConditions({ maxEntryId, invoicing, ...conditions }) {
  return omitBlankValues({ ...conditions, invoicing: invoicing === 'open' ? null : invoicing });
}

/**
 * Records the `maxEntryId` of each export in the session. Every page load takes a new snapshot, so "mark all" needs
 * this record to exclude the reports that arrived after the export.
 */
export default fastifyPlugin(async (app) => {
  app.decorateRequest('recordExport', function (filter) {
    const record = { conditions: getConditions(filter), maxEntryId: filter.maxEntryId };
    const others = (this.session.exports ?? []).filter(
      ({ conditions }) => !isDeepStrictEqual(conditions, record.conditions),
    );
    this.session.exports = [record, ...others].slice(0, MAX_RECORDED_EXPORTS);
  });

  /** The `maxEntryId` of the latest export with `filter` or a broader one, or undefined. */
  app.decorateRequest('getExportedMaxEntryId', function (filter) {
    const coversFilter = ({ conditions }) =>
      Object.entries(conditions).every(([name, value]) => filter[name] === value);
    return this.session.exports?.find(coversFilter)?.maxEntryId;
  });
});
