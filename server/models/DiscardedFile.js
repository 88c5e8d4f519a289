import { DataTypes } from 'sequelize';

/** The files of a deleted report that are still on disk. A trigger adds the row in the deleting transaction. */
export default (sequelize) =>
  sequelize.define('DiscardedFile', {
    fileKey: { type: DataTypes.UUID, primaryKey: true },
    photoCount: DataTypes.SMALLINT,
  });
