const LONGEST_QUOTE = 80;

/** What is wrong with one cell. `t(message, { value })` says it. */
export const rowProblem = (field, reason, value) => ({
  field,
  message: `import.row.${reason}`,
  value: value.slice(0, LONGEST_QUOTE).toWellFormed(),
});
