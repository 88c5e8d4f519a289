import { DataTypes } from 'sequelize';

export default (sequelize) =>
  sequelize.define('RegistryEntry', {
    vatNumber: { type: DataTypes.TEXT, primaryKey: true },
    name: DataTypes.TEXT,
    address: DataTypes.TEXT,
  });
