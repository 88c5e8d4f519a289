import files from './files.js';

let isSharing = false;

async function downloadFile(path) {
  if (!(await files.exists(path))) throw new Error(`File "${path}" does not exist`);
  const link = document.createElement('a');
  link.href = await files.uriOf(path);
  link.download = path.split('/').at(-1);
  link.click();
}

/** A download replaces the share sheet. As on Android, a call fails while another is pending. */
export default {
  async share(path, { mimeType }) {
    if (!mimeType) throw new TypeError('mimeType is required');
    if (isSharing) throw new Error('Another share request is pending');
    isSharing = true;
    try {
      await downloadFile(path);
    } finally {
      isSharing = false;
    }
  },
};
