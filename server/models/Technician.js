import { DataTypes } from 'sequelize';

export default (sequelize) =>
  sequelize.define('Technician', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    companyId: DataTypes.UUID,
    // 1 for a company's first technician. It gives the letters of their prefixes.
    ordinal: DataTypes.INTEGER,
    fullName: DataTypes.TEXT,
    // These three describe the current setup code.
    tokenHash: DataTypes.TEXT,
    prefix: DataTypes.TEXT,
    codeIssuedAt: DataTypes.DATE,
    lastContactAt: DataTypes.DATE,
    removedAt: DataTypes.DATE,
  });
