import { existsSync } from 'node:fs';
import path from 'node:path';

const SERVER_ENV_FILE = path.join(__dirname, '../../server/.env');
if (existsSync(SERVER_ENV_FILE)) process.loadEnvFile(SERVER_ENV_FILE);
if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL must be set');

/** The tests use three ports and a database of their own, so `npm run dev` can keep running. */
const firstPort = Number(process.env.E2E_FIRST_PORT ?? 4100);
export const PORTS = { api: firstPort, console: firstPort + 1, app: firstPort + 2 };
export const DATABASE_URL = process.env.DATABASE_URL.replace(
  /(?<=\/\/[^/]*\/)[^?]+/,
  `mohir_usta_e2e_${firstPort}`,
);

export const API_ORIGIN = `http://localhost:${PORTS.api}`;
export const CONSOLE_ORIGIN = `http://localhost:${PORTS.console}`;
export const APP_ORIGIN = `http://localhost:${PORTS.app}`;
export const APP_URL = `${APP_ORIGIN}/?apiPort=${PORTS.api}`;

export function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH');
  return executablePath;
}
