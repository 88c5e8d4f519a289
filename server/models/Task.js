import { DataTypes } from 'sequelize';

export default (sequelize) =>
  sequelize.define('Task', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    companyId: DataTypes.UUID,
    // Null means anyone.
    technicianId: DataTypes.UUID,
    customerName: DataTypes.TEXT,
    address: { type: DataTypes.TEXT, defaultValue: '' },
    vatNumber: DataTypes.TEXT,
    phone: DataTypes.TEXT,
    workType: DataTypes.TEXT,
    caseId: DataTypes.TEXT,
    dueAt: DataTypes.DATE,
    notes: { type: DataTypes.TEXT, defaultValue: '' },
    status: { type: DataTypes.TEXT, defaultValue: 'open' },
    // The spreadsheet row that this task came from. It outlasts edits, so the same file adds nothing later.
    importKey: DataTypes.TEXT,
    createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    fetchedAt: DataTypes.DATE,
    doneAt: DataTypes.DATE,
  });
