import { SetupError } from './SetupError';

/** Runs a command's main function. A set-up problem prints as one sentence, with no stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
