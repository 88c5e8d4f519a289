import { DataTypes } from 'sequelize';

/** One row per report: the columns that lists, searches and totals read, and the report's invoicing state. */
export default (sequelize) =>
  sequelize.define(
    'ReportIndexEntry',
    {
      companyId: { type: DataTypes.UUID, primaryKey: true },
      id: { type: DataTypes.UUID, primaryKey: true },
      // Increases in indexing order within a company.
      entryId: DataTypes.BIGINT,
      technicianId: DataTypes.UUID,
      visitId: DataTypes.UUID,
      revision: DataTypes.INTEGER,
      totalMinutes: DataTypes.INTEGER,
      signedAt: DataTypes.DATE,
      receivedAt: DataTypes.DATE,
      invoicedAt: DataTypes.DATE,
      // The document's value, or false once the office has dismissed the follow-up.
      needsAnotherVisit: DataTypes.BOOLEAN,
      // True if needsAnotherVisit is set and this is the latest visit of its case.
      needsFollowUp: DataTypes.BOOLEAN,
      hasDuplicateNumber: DataTypes.BOOLEAN,
      state: DataTypes.TEXT,
      // The document's ISO 8601 string, so that sorting and filtering use the local time printed on the PDF.
      arrivalAt: DataTypes.TEXT,
      workType: DataTypes.TEXT,
      number: DataTypes.TEXT,
      numberHash: DataTypes.UUID,
      caseId: DataTypes.TEXT,
      caseTitle: DataTypes.TEXT,
      taskId: DataTypes.TEXT,
      customerName: DataTypes.TEXT,
      customerVat: DataTypes.TEXT,
      nameAddressHash: DataTypes.UUID,
      searchText: DataTypes.TEXT,
    },
    { tableName: 'report_index', defaultScope: { attributes: { exclude: ['searchText'] }, raw: true } },
  );
