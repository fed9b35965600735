import { execSync } from 'node:child_process';
import path from 'node:path';
import { DATABASE_URL } from './environment';

export default function dropDatabase() {
  // Playwright stops the API only after the teardown, so the drop waits for the process's exit.
  process.once('exit', () => {
    execSync('npm run dev:reset', {
      cwd: path.join(__dirname, '../../server'),
      env: { ...process.env, DATABASE_URL },
      stdio: 'pipe',
    });
  });
}
