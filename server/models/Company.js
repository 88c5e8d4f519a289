import { DataTypes } from 'sequelize';

export default (sequelize) =>
  sequelize.define(
    'Company',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      name: DataTypes.TEXT,
      vatNumber: DataTypes.TEXT,
      address: DataTypes.TEXT,
      phone: DataTypes.TEXT,
      email: DataTypes.TEXT,
      timeZone: DataTypes.TEXT,
      logo: DataTypes.BLOB,
      hasLogo: DataTypes.BOOLEAN,
      officeKeyHash: DataTypes.TEXT,
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { defaultScope: { attributes: { exclude: ['logo'] } } },
  );
