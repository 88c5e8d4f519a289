import { imagePaths } from '../../reports/reportFiles.js';
import { listFiles } from '../archive/layout.js';

/**
 * Rewrites the missing or truncated images of a report that the phone already has, as after a power cut during a
 * restore. An image with other content is never replaced.
 */
export async function repairImages({ archive, device: { files }, reports }, archivedReport) {
  for (const file of listFiles('reports', archivedReport).filter(({ isPdf }) => !isPdf)) {
    const localSize = (await files.exists(file.path)) ? await files.size(file.path) : 0;
    if (localSize >= file.digest.size) continue;

    const { images } = await reports.get(archivedReport.document.id);
    const archivedBytes = await archive.readFile(file);
    const localBytes = localSize > 0 ? await files.read(file.path) : [];
    const isTruncated = localBytes.every((byte, index) => byte === archivedBytes[index]);
    if (isTruncated && imagePaths(images).includes(file.path)) await files.write(file.path, archivedBytes);
  }
}
