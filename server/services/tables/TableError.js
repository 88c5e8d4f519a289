/** A file that cannot be read as a table at all. `t(key, values)` says why. */
export class TableError extends Error {
  constructor(reason, values = {}, options) {
    super(reason, options);
    this.key = `import.file.${reason}`;
    this.values = values;
  }
}
