/** The production `lookupVat`: it reads the extract that the operator has imported. */
export const registryLookup =
  ({ RegistryEntry }) =>
  (vatNumber) =>
    RegistryEntry.findByPk(vatNumber, { attributes: ['name', 'address'], raw: true });
