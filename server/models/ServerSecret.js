import { DataTypes } from 'sequelize';

/** A secret that the first server instance generates and all instances share. */
export default (sequelize) =>
  sequelize.define('ServerSecret', {
    name: { type: DataTypes.TEXT, primaryKey: true },
    value: DataTypes.TEXT,
  });
