const witnessKey = (companyId) => `installation.${companyId}`;

/**
 * The id by which the office tells this phone from others that use the same code. iOS copies the database into its own
 * backups but not AsyncStorage, so an id that only the database knows belongs to another phone, and is replaced.
 */
export async function installationIdOf({ database, device }, company) {
  const witnessed = await device.keyValue.getItem(witnessKey(company.id));
  if (witnessed && witnessed === company.installationId) return witnessed;
  const installationId = device.newId();
  await device.keyValue.setItem(witnessKey(company.id), installationId);
  await database.run('UPDATE companies SET installationId = ?, grantedPrefix = NULL, refreshedAt = NULL WHERE id = ?', [
    installationId,
    company.id,
  ]);
  return installationId;
}
