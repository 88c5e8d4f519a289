/** Something that whoever runs the server can mend. Its message says how, and is printed without a stack. */
export class OperatorError extends Error {}
