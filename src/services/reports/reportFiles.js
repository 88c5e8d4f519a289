export const REPORTS_FOLDER = 'reports';

/** Every file of a report, draft or signed, lives in this one folder. */
export const reportFolder = (reportId) => `${REPORTS_FOLDER}/${reportId}`;

/** A path that no file has had, so that nothing is ever overwritten. */
export const newReportPath = (device, reportId, name) => `${reportFolder(reportId)}/${device.newId()}-${name}`;

export const imagePaths = ({ logo, photos, signatures }) =>
  [logo, ...Object.values(signatures), ...photos.flatMap(({ path, printPath }) => [path, printPath])].filter(Boolean);
