import files from './files.js';

/** A download stands in for the share sheet. As on a phone, the recipient sees the file's stored name. */
export default {
  async share(path) {
    if (!(await files.exists(path))) throw new Error(`${path} does not exist`);
    const link = document.createElement('a');
    link.href = await files.uriOf(path);
    link.download = path.split('/').at(-1);
    link.click();
  },
};
