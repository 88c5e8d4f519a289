const UNANSWERED = `SELECT id FROM companies
  WHERE portalToken IS NOT NULL AND grantedPrefix IS NULL AND refreshedAt IS NULL AND refreshProblem <> 'unauthorized'`;

/** Companies whose first roster failed. Until it comes, this phone may be sharing a number series with another. */
export const prefixes = ({ database }, refresher) => ({
  name: 'prefixes',
  owed: async () => (await database.all(UNANSWERED)).map(({ id }) => id),

  async attempt(id) {
    const failure = await refresher.refresh(id);
    if (failure) throw failure;
  },
});
