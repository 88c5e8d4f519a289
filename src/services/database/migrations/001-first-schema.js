const SIGNED_COLUMNS = `id, companyId, caseId, previousReportId, number, workType, arrivalAt, departureAt, totalMinutes,
  diagnosis, tasksDone, taskId, logoPath, document, createdAt, signedAt`;
const SIGNED_TABLES = ['equipment_lines', 'part_lines', 'photos', 'signatures', 'report_colleagues'];

const REFUSE = `BEGIN SELECT RAISE(ABORT, 'A signed report never changes'); END;`;
const isSigned = (reportIds) => `EXISTS (SELECT 1 FROM reports WHERE id IN (${reportIds}) AND status <> 'draft')`;

// An erasure passes the delete guard, because the report's own row is gone before its lines follow.
const guardsOf = (table) => `
  CREATE TRIGGER ${table}_no_insert BEFORE INSERT ON ${table} WHEN ${isSigned('NEW.reportId')} ${REFUSE}
  CREATE TRIGGER ${table}_no_update BEFORE UPDATE ON ${table} WHEN ${isSigned('OLD.reportId, NEW.reportId')} ${REFUSE}
  CREATE TRIGGER ${table}_no_delete BEFORE DELETE ON ${table} WHEN ${isSigned('OLD.reportId')} ${REFUSE}`;

export default `
  CREATE TABLE companies (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    vatNumber TEXT NOT NULL DEFAULT '',
    address TEXT NOT NULL DEFAULT '',
    phone TEXT NOT NULL DEFAULT '',
    email TEXT NOT NULL DEFAULT '',
    logoPath TEXT,
    prefix TEXT NOT NULL DEFAULT '',
    nextNumber INTEGER NOT NULL DEFAULT 1 CHECK (nextNumber > 0),
    portalEnabled INTEGER NOT NULL DEFAULT 0,
    portalToken TEXT,
    remoteCompanyId TEXT UNIQUE,
    hasPortal INTEGER NOT NULL DEFAULT 0,
    installationId TEXT,
    grantedPrefix TEXT,
    pendingLogoUrl TEXT,
    refreshProblem TEXT,
    refreshedAt TEXT,
    createdAt TEXT NOT NULL,
    removedAt TEXT
  );

  CREATE TABLE technicians (
    companyId TEXT NOT NULL REFERENCES companies ON DELETE CASCADE,
    id TEXT NOT NULL,
    fullName TEXT NOT NULL,
    isSelf INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (companyId, id)
  );

  CREATE TABLE customers (
    id TEXT PRIMARY KEY NOT NULL,
    companyId TEXT NOT NULL REFERENCES companies ON DELETE CASCADE,
    name TEXT NOT NULL,
    vatNumber TEXT,
    address TEXT NOT NULL,
    phone TEXT,
    email TEXT,
    nameKey TEXT NOT NULL,
    addressKey TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    UNIQUE (companyId, vatNumber)
  );
  CREATE INDEX customers_by_name ON customers (companyId, nameKey, addressKey);
  CREATE INDEX customers_listed ON customers (companyId, sortKey, id, searchText);

  CREATE TABLE cases (
    companyId TEXT NOT NULL REFERENCES companies ON DELETE CASCADE,
    id TEXT NOT NULL,
    customerId TEXT NOT NULL REFERENCES customers ON DELETE CASCADE,
    title TEXT NOT NULL,
    openedAt TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('open', 'closed')),
    PRIMARY KEY (companyId, id)
  );
  CREATE INDEX cases_by_customer ON cases (customerId);

  -- A draft's case has no row until a report in it is finalized. Its document is set while the customer's signature stands.
  CREATE TABLE reports (
    id TEXT PRIMARY KEY NOT NULL,
    companyId TEXT NOT NULL REFERENCES companies,
    caseId TEXT NOT NULL,
    previousReportId TEXT,
    number TEXT,
    status TEXT NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'signed', 'uploaded')),
    uploadState TEXT NOT NULL DEFAULT 'none' CHECK (uploadState IN ('none', 'pending', 'failed', 'done')),
    pdfPath TEXT,
    logoPath TEXT,
    taskId TEXT,
    createdAt TEXT NOT NULL,
    signedAt TEXT,
    workType TEXT,
    arrivalAt TEXT,
    departureAt TEXT,
    totalMinutes INTEGER,
    diagnosis TEXT NOT NULL DEFAULT '',
    tasksDone TEXT NOT NULL DEFAULT '',
    document TEXT,
    CHECK ((status = 'draft') = (number IS NULL)),
    CHECK (status = 'draft' OR document IS NOT NULL)
  );
  CREATE INDEX reports_by_upload ON reports (companyId, uploadState);
  CREATE INDEX reports_owed ON reports (uploadState);
  CREATE UNIQUE INDEX one_draft_a_task ON reports (companyId, taskId) WHERE status = 'draft';

  -- The form holds what was typed, valid or not.
  CREATE TABLE drafts (
    reportId TEXT PRIMARY KEY NOT NULL REFERENCES reports ON DELETE CASCADE,
    form TEXT NOT NULL,
    customerRemarks TEXT NOT NULL DEFAULT '',
    isCorrection INTEGER NOT NULL DEFAULT 0,
    wasRestored INTEGER NOT NULL DEFAULT 0,
    editCount INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE equipment_lines (
    id TEXT PRIMARY KEY NOT NULL,
    reportId TEXT NOT NULL REFERENCES reports ON DELETE CASCADE,
    companyId TEXT NOT NULL,
    model TEXT NOT NULL,
    serial TEXT NOT NULL,
    modelKey TEXT NOT NULL,
    serialKey TEXT NOT NULL
  );
  CREATE INDEX equipment_by_report ON equipment_lines (reportId);
  CREATE INDEX equipment_by_model ON equipment_lines (companyId, modelKey, reportId);
  CREATE INDEX equipment_by_serial ON equipment_lines (companyId, serialKey);

  CREATE TABLE part_lines (
    id TEXT PRIMARY KEY NOT NULL,
    reportId TEXT NOT NULL REFERENCES reports ON DELETE CASCADE,
    companyId TEXT NOT NULL,
    description TEXT NOT NULL,
    code TEXT,
    quantity REAL NOT NULL CHECK (quantity > 0),
    descriptionKey TEXT NOT NULL,
    codeKey TEXT NOT NULL
  );
  CREATE INDEX parts_by_report ON part_lines (reportId);
  CREATE INDEX parts_by_description ON part_lines (companyId, descriptionKey, codeKey, reportId);
  CREATE INDEX parts_by_code ON part_lines (companyId, codeKey);

  CREATE TABLE photos (
    reportId TEXT NOT NULL REFERENCES reports ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    path TEXT NOT NULL,
    printPath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    takenAt TEXT NOT NULL,
    PRIMARY KEY (reportId, position)
  );

  CREATE TABLE signatures (
    id TEXT PRIMARY KEY NOT NULL,
    reportId TEXT NOT NULL REFERENCES reports ON DELETE CASCADE,
    role TEXT NOT NULL CHECK (role IN ('customer', 'technician')),
    signerName TEXT NOT NULL,
    pngPath TEXT NOT NULL,
    signedAt TEXT NOT NULL,
    UNIQUE (reportId, role)
  );

  CREATE TABLE report_colleagues (
    reportId TEXT NOT NULL REFERENCES reports ON DELETE CASCADE,
    position INTEGER NOT NULL,
    technicianId TEXT NOT NULL,
    PRIMARY KEY (reportId, position)
  );

  -- One row a signed report, so that lists and totals never read a document.
  CREATE TABLE report_summaries (
    reportId TEXT PRIMARY KEY NOT NULL REFERENCES reports ON DELETE CASCADE,
    companyId TEXT NOT NULL,
    customerId TEXT NOT NULL REFERENCES customers,
    caseId TEXT NOT NULL,
    visitId TEXT NOT NULL,
    revision INTEGER NOT NULL,
    isReplaced INTEGER NOT NULL DEFAULT 0,
    hasCopy INTEGER NOT NULL DEFAULT 0,
    signedAtMs INTEGER NOT NULL,
    arrivalAt TEXT NOT NULL,
    totalMinutes INTEGER NOT NULL,
    numberKey TEXT NOT NULL,
    customerName TEXT NOT NULL,
    title TEXT NOT NULL,
    searchText TEXT NOT NULL
  );
  CREATE INDEX summaries_by_date ON report_summaries (companyId, arrivalAt, signedAtMs, reportId, isReplaced, totalMinutes);
  CREATE INDEX summaries_by_customer ON report_summaries (customerId, arrivalAt);
  CREATE INDEX summaries_by_case ON report_summaries (companyId, caseId, arrivalAt);
  CREATE INDEX summaries_by_visit ON report_summaries (visitId);
  CREATE INDEX summaries_by_number ON report_summaries (companyId, numberKey);
  CREATE INDEX summaries_replaced ON report_summaries (reportId) WHERE isReplaced = 1;
  CREATE INDEX summaries_without_copy ON report_summaries (signedAtMs) WHERE hasCopy = 0;
  CREATE TRIGGER uploaded_has_copy AFTER UPDATE OF status ON reports WHEN NEW.status = 'uploaded'
  BEGIN UPDATE report_summaries SET hasCopy = 1 WHERE reportId = NEW.id; END;

  -- No foreign key: a number stays used after its report, and even its company, is erased.
  CREATE TABLE issued_numbers (
    numberKey TEXT NOT NULL,
    companyId TEXT NOT NULL,
    vatNumber TEXT,
    remoteCompanyId TEXT,
    PRIMARY KEY (numberKey, companyId)
  ) WITHOUT ROWID;

  CREATE TABLE assigned_tasks (
    companyId TEXT NOT NULL REFERENCES companies ON DELETE CASCADE,
    id TEXT NOT NULL,
    customerName TEXT NOT NULL,
    address TEXT NOT NULL DEFAULT '',
    vatNumber TEXT,
    phone TEXT,
    workType TEXT,
    caseId TEXT,
    dueAt TEXT NOT NULL,
    notes TEXT NOT NULL DEFAULT '',
    status TEXT NOT NULL CHECK (status IN ('open', 'done')),
    reminderId TEXT,
    reminderAt TEXT,
    reminderDueAt TEXT,
    PRIMARY KEY (companyId, id)
  );

  CREATE TABLE owed_completions (
    companyId TEXT NOT NULL REFERENCES companies ON DELETE CASCADE,
    taskId TEXT NOT NULL,
    PRIMARY KEY (companyId, taskId)
  );

  CREATE TABLE delivery_failures (
    companyId TEXT NOT NULL REFERENCES companies ON DELETE CASCADE,
    kind TEXT NOT NULL,
    itemId TEXT NOT NULL,
    problem TEXT NOT NULL,
    reason TEXT,
    PRIMARY KEY (companyId, kind, itemId)
  );

  CREATE TABLE restored_drafts (originalId TEXT PRIMARY KEY NOT NULL);

  CREATE TABLE file_journal (path TEXT PRIMARY KEY NOT NULL, writtenAtMs INTEGER NOT NULL, bytes BLOB NOT NULL);

  CREATE TABLE trash (path TEXT PRIMARY KEY NOT NULL, isReserved INTEGER NOT NULL DEFAULT 0);

  CREATE TRIGGER reports_no_update BEFORE UPDATE OF ${SIGNED_COLUMNS} ON reports WHEN OLD.status <> 'draft' ${REFUSE}
  CREATE TRIGGER reports_no_replace BEFORE INSERT ON reports WHEN ${isSigned('NEW.id')} ${REFUSE}
  ${SIGNED_TABLES.map(guardsOf).join('')}
`;
