import { foldText, shortText, sortKeyOf } from '@fieldslip/rules';

const nameSchema = shortText().required('colleagueNameRequired');

async function rosterOf(tx, companyId) {
  const rows = await tx.all('SELECT id, fullName, isSelf FROM technicians WHERE companyId = ?', [companyId]);
  return rows
    .map((row) => ({ ...row, isSelf: Boolean(row.isSelf) }))
    .sort((one, other) => (sortKeyOf(one.fullName) < sortKeyOf(other.fullName) ? -1 : 1));
}

/** A company's technicians: the office's roster, or the names typed for a company that was added by hand. */
export function createColleagues({ database, device }) {
  return {
    list: (companyId) => rosterOf(database, companyId),

    /** Answers the row already there when the name is on the list. */
    add: (companyId, typedName) =>
      database.transaction(async (tx) => {
        const colleague = { id: device.newId(), fullName: await nameSchema.validate(typedName), isSelf: false };
        const listed = (await rosterOf(tx, companyId)).find(
          ({ fullName }) => foldText(fullName) === foldText(typedName),
        );
        if (!listed) await tx.insert('technicians', { ...colleague, companyId });
        return listed ?? colleague;
      }),

    async remove(companyId, id) {
      await database.run('DELETE FROM technicians WHERE companyId = ? AND id = ?', [companyId, id]);
    },
  };
}
