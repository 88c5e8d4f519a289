import { DataTypes } from 'sequelize';

/** A report as it was received. The database refuses every update. */
export default (sequelize) =>
  sequelize.define('Report', {
    companyId: { type: DataTypes.UUID, primaryKey: true },
    id: { type: DataTypes.UUID, primaryKey: true },
    // Whose token sent it.
    technicianId: DataTypes.UUID,
    document: DataTypes.JSON,
    fileKey: DataTypes.UUID,
    photoCount: DataTypes.SMALLINT,
    bytes: DataTypes.INTEGER,
    receivedAt: DataTypes.DATE,
  });
