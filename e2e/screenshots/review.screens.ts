import { clickButton } from '../support/appActions';
import { triggerRefetch } from '../support/consolePages';
import { generateDigits } from '../support/factories';
import { test } from '../support/fixtures';
import { chooseImportFile, openQueue, waitUntilReviewable } from '../support/reviewQueue';
import { captureConsole, LONG_NAME } from './capture';

const DEMO_SERIAL_BY_FLAG = {
  unlisted: 'PR100A7777777',
  'factory-model': 'ST80A2650112',
  prefix: 'CL30A2650245',
  promo: 'ST100A2650458',
  cluster: 'ST50A2650300',
};

test('review dialogs and photo tools', async ({ consolePage }) => {
  await consolePage.goto('/installations/review?search=PR80A2654417');
  await clickButton(consolePage, 'Solishtirish');
  await captureConsole(consolePage, 'review-compare');
  await clickButton(consolePage, 'Yopish');

  await consolePage.keyboard.press('b');
  await captureConsole(consolePage, 'review-rotated');
  await consolePage.keyboard.press('z');
  await captureConsole(consolePage, 'review-zoomed');
  await consolePage.keyboard.press('r');
  await captureConsole(consolePage, 'review-reject');

  await consolePage.route(/\/files\/[^?]+$/, (route) => route.abort());
  await consolePage.reload();
  await captureConsole(consolePage, 'review-photo-error');
});

test('fraud flags', async ({ consolePage }) => {
  for (const [flagName, serial] of Object.entries(DEMO_SERIAL_BY_FLAG)) {
    await consolePage.goto(`/installations/review?search=${serial}`);
    await waitUntilReviewable(consolePage, { serial });
    await captureConsole(consolePage, `review-flag-${flagName}`);
  }
  await clickButton(consolePage, 'Ko‘rish');
  await captureConsole(consolePage, 'review-cluster-list');
});

test('conflicts, a failed decision and a long name', async ({ admin, consolePage }) => {
  const [first, second, third] = await openQueue(consolePage, admin, 4, { fullName: LONG_NAME });
  await admin.api.post(`/admin/installations/${first.id}/reject`, { reason: 'Surat xira' });
  await consolePage.keyboard.press('a');
  await consolePage.getByText('Shu qaror kuchda qoladi').waitFor();
  await waitUntilReviewable(consolePage, second);
  await captureConsole(consolePage, 'review-conflict');
  await clickButton(consolePage, 'Yopish');

  await consolePage.context().setOffline(true);
  await consolePage.keyboard.press('a');
  await consolePage.getByText('tasdiqlab bo‘lmadi').waitFor();
  await captureConsole(consolePage, 'review-offline');
  await consolePage.context().setOffline(false);
  await clickButton(consolePage, 'Yopish');

  await admin.api.post(`/admin/installations/${third.id}/approve`);
  await triggerRefetch(consolePage);
  await consolePage.getByRole('button', { name: 'Keyingisiga o‘tish' }).waitFor();
  await captureConsole(consolePage, 'review-already-decided');
});

test('installation details', async ({ admin, consolePage }) => {
  for (const state of ['pending', 'approved', 'rejected']) {
    const { items } = await admin.api.get(`/admin/installations?state=${state}&order=oldest`);
    await consolePage.goto(`/installations/${items[0].id}`);
    await captureConsole(consolePage, `installation-${state}`);
    if (state === 'approved') {
      await clickButton(consolePage, 'Tasdiqni bekor qilish');
      await captureConsole(consolePage, 'installation-reversal');
    }
  }
});

test('factory serial import', async ({ consolePage }) => {
  const serial = `PR80B${generateDigits(7)}`;
  const heldRoute = new Promise((resolve) => consolePage.route(/\/import$/, resolve, { times: 1 }));
  await consolePage.goto('/factory-serials');
  await chooseImportFile(
    consolePage,
    `Serial;Model\n${serial};Premium 80 L\n${serial};\n1,23E+15;\nPR80;\nCL50B0000001;Deluxe 50`,
  );
  await captureConsole(consolePage, 'factory-serials-progress');
  await (await heldRoute).continue();
  await consolePage.getByText('Yuklash natijasi').waitFor();
  await captureConsole(consolePage, 'factory-serials-result');

  await chooseImportFile(consolePage, 'Serial;Model');
  await consolePage.getByText('yanvar.csv yuklanmadi').waitFor();
  await captureConsole(consolePage, 'factory-serials-refused');
});
