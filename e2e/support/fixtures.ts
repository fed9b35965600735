import { test as baseTest, expect } from '@playwright/test';
import logins from '../../server/dev/logins.json';
import { signInAdmin } from './api';
import { CONSOLE_ORIGIN } from './environment';

const PHONE_OPTIONS = { viewport: { width: 390, height: 844 } };

/** The browser itself logs these for a refused request or a lost connection, which tests cause. */
const NETWORK_MESSAGE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Opens a page for `runTest`, and fails the test if the page logs an error or a warning. */
async function runWithPage(browser, contextOptions, runTest) {
  const context = await browser.newContext(contextOptions);
  const page = await context.newPage();
  const messages = [];
  page.on('pageerror', (error) => messages.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) messages.push(message.text());
  });

  await runTest(page);

  await context.close();
  expect(messages.filter((message) => !NETWORK_MESSAGE_PATTERN.test(message))).toEqual([]);
}

export const test = baseTest.extend({
  /** The demo administrator's session. */
  admin: [async ({}, runTests) => runTests(await signInAdmin(logins.admin)), { scope: 'worker' }],

  /** A phone-sized page; `openApp` loads the app into it. */
  appPage: ({ browser }, runTest) => runWithPage(browser, PHONE_OPTIONS, runTest),

  /** Another installer's phone. */
  secondAppPage: ({ browser }, runTest) => runWithPage(browser, PHONE_OPTIONS, runTest),

  /** A desktop page that is signed in to the console. */
  consolePage: ({ browser, admin }, runTest) =>
    runWithPage(
      browser,
      { baseURL: CONSOLE_ORIGIN, viewport: { width: 1440, height: 900 } },
      async (page) => {
        await page.context().addCookies([{ ...admin.cookie, url: CONSOLE_ORIGIN }]);
        await runTest(page);
      },
    ),
});
