import { OperatorError } from '../OperatorError.js';

/** Runs a program's main function with its arguments. What the operator can mend is printed without a stack. */
export async function runCommand(main) {
  try {
    await main(process.argv.slice(2));
  } catch (error) {
    // A database error's other properties repeat the statement's values.
    console.error(error instanceof OperatorError ? error.message : `${error.message}\n${error.stack}`);
    process.exit(1);
  }
}
