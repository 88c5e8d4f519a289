import { imagePaths } from '../../reports/reportFiles.js';
import { listFiles } from '../archive/layout.js';

export const listImages = (archivedReport) => listFiles('reports', archivedReport).filter(({ isPdf }) => !isPdf);

/**
 * Rewrites the missing or truncated images of a report that the phone already has, as after a power cut during a
 * restore, and resolves to their files. An image with other content is never replaced.
 */
export async function repairImages({ archive, device: { files }, reports }, archivedReport) {
  const repairedFiles = [];
  for (const file of listImages(archivedReport)) {
    const localSize = (await files.exists(file.path)) ? await files.size(file.path) : 0;
    if (localSize >= file.digest.size) continue;

    const { images } = await reports.get(archivedReport.document.id);
    const archivedBytes = await archive.readFile(file);
    const localBytes = localSize > 0 ? await files.read(file.path) : [];
    // A block that never reached the disk reads as zeros.
    const isTruncated = localBytes.every((byte, index) => byte === archivedBytes[index] || byte === 0);
    if (!isTruncated || !imagePaths(images).includes(file.path)) continue;

    await files.write(file.path, archivedBytes);
    repairedFiles.push(file);
  }
  return repairedFiles;
}
