const AWAITED = 'SELECT id, pendingLogoUrl FROM companies WHERE pendingLogoUrl IS NOT NULL AND removedAt IS NULL';

/** Logos that a scanned code named and the phone does not have yet. */
export function logos({ backend, companies, database }) {
  const awaitedUrl = async (id) => (await database.first(`${AWAITED} AND id = ?`, [id]))?.pendingLogoUrl;

  return {
    name: 'logos',
    owed: async () => (await database.all(AWAITED)).map(({ id }) => id),

    async attempt(id, signal) {
      const url = await awaitedUrl(id);
      if (!url) return;
      const png = await backend.logos.download(url, { signal });
      // The user may have chosen a logo meanwhile.
      if (url === (await awaitedUrl(id))) await companies.setLogo(id, png);
    },
  };
}
