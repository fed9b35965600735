import { existsSync } from 'node:fs';

/** Loads the optional `.env`. Node's `--env-file-if-exists` would print a notice without one. */
export function loadEnvFile(): void {
  if (existsSync('.env')) process.loadEnvFile();
}
