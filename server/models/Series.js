import { DataTypes } from 'sequelize';

/** Every prefix ever given out: under which setup code, and to which installation once one has asked. */
export default (sequelize) =>
  sequelize.define(
    'Series',
    {
      companyId: { type: DataTypes.UUID, primaryKey: true },
      prefix: { type: DataTypes.TEXT, primaryKey: true },
      technicianId: DataTypes.UUID,
      codePrefix: DataTypes.TEXT,
      installationId: DataTypes.TEXT,
    },
    { tableName: 'series' },
  );
