import { defineConfig } from '@playwright/test';
import {
  API_ORIGIN,
  APP_ORIGIN,
  CONSOLE_ORIGIN,
  DATABASE_URL,
  findChromium,
  PORTS,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'tests', testMatch: '*.test.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts' },
    { name: 'bench', testMatch: '*.bench.ts' },
  ],
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  globalTeardown: './e2e/support/dropDatabase.ts',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // A zone far from Asia/Tashkent exposes any use of the browser's local time.
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: [
    {
      command: 'npm run dev:reset && npm run dev',
      cwd: 'server',
      env: { DATABASE_URL, PORT: String(PORTS.api) },
      url: `${API_ORIGIN}/api/v1/health/ready`,
    },
    {
      command: `npx next build && npx next start --port ${PORTS.console}`,
      cwd: 'admin',
      env: { API_ORIGIN, NEXT_TELEMETRY_DISABLED: '1' },
      url: CONSOLE_ORIGIN,
    },
    {
      command: `npx expo export --platform web --no-minify --max-workers 2 dev && npx expo serve --port ${PORTS.app} dev/dist`,
      cwd: 'mobile',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      url: APP_ORIGIN,
    },
  ].map((server) => ({ ...server, timeout: 300_000, reuseExistingServer: !process.env.CI })),
});
