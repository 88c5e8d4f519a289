import { DataTypes } from 'sequelize';

/** What stays of an erased report: enough to turn away its retries and to tell its number from a gap. */
export default (sequelize) =>
  sequelize.define('ErasedReport', {
    companyId: { type: DataTypes.UUID, primaryKey: true },
    id: { type: DataTypes.UUID, primaryKey: true },
    prefix: DataTypes.TEXT,
    sequence: DataTypes.INTEGER,
    visitId: DataTypes.UUID,
    revision: DataTypes.INTEGER,
    erasedAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
  });
