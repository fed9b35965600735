import { test as baseTest, expect } from '@playwright/test';
import logins from '../../server/dev/logins.json';
import { signInAdmin } from './api';
import { CONSOLE_ORIGIN } from './environment';

const PHONE_OPTIONS = { viewport: { width: 390, height: 844 } };

/** The browser itself logs these for a refused request or a lost connection, which tests cause. */
const NETWORK_MESSAGE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Opens a page for `runTest`, and fails the test if the page logs an error or a warning. */
async function runWithPage(context, runTest) {
  const page = await context.newPage();
  const messages = [];
  page.on('pageerror', (error) => messages.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) messages.push(message.text());
  });

  await runTest(page);

  await page.close();
  expect(messages.filter((message) => !NETWORK_MESSAGE_PATTERN.test(message))).toEqual([]);
}

async function runWithAppPage(browser, runTest) {
  const context = await browser.newContext(PHONE_OPTIONS);
  await runWithPage(context, runTest);
  await context.close();
}

export const test = baseTest.extend({
  /** The demo administrator's session. */
  admin: [async ({}, runTests) => runTests(await signInAdmin(logins.admin)), { scope: 'worker' }],

  /** A phone-sized page; `openApp` loads the app into it. */
  appPage: ({ browser }, runTest) => runWithAppPage(browser, runTest),

  /** Another installer's phone. */
  secondAppPage: ({ browser }, runTest) => runWithAppPage(browser, runTest),

  /** Shared for its window and script cache. The console stores nothing but its session cookie. */
  consoleContext: [
    async ({ browser }, runTests, { project }) => {
      const context = await browser.newContext({
        baseURL: CONSOLE_ORIGIN,
        viewport: { width: 1440, height: 900 },
        timezoneId: project.use.timezoneId,
      });
      // The blank page keeps the window open between tests.
      await context.newPage();
      await runTests(context);
      await context.close();
    },
    { scope: 'worker' },
  ],

  /** A desktop page that is signed in to the console. */
  async consolePage({ consoleContext, admin }, runTest) {
    await consoleContext.addCookies([{ ...admin.cookie, url: CONSOLE_ORIGIN }]);
    await runWithPage(consoleContext, runTest);
  },
});
