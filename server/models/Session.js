import { DataTypes } from 'sequelize';

/** One browser's office session. */
export default (sequelize) =>
  sequelize.define('Session', {
    idHash: { type: DataTypes.TEXT, primaryKey: true },
    companyId: DataTypes.UUID,
    data: DataTypes.JSONB,
    expiresAt: DataTypes.DATE,
  });
