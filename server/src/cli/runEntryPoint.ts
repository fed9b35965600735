import { ApiError } from '../errors/ApiError.js';
import { StartupError } from '../errors/StartupError.js';

/** Runs `main` and reports a configuration or input error as one line with exit code 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError || error instanceof ApiError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
