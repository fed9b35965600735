import { test } from '../support/fixtures';
import { captureDialog } from './capture';

const EDITOR_BUTTON_BY_PAGE = {
  catalogue: 'Model qo‘shish',
  promos: 'Aksiya qo‘shish',
  settings: 'Darajalarni tahrirlash',
};

for (const [pageName, buttonName] of Object.entries(EDITOR_BUTTON_BY_PAGE)) {
  test(pageName, async ({ consolePage }) => {
    await consolePage.goto(`/${pageName}`);
    await captureDialog(consolePage, buttonName, `${pageName}-editor`);
  });
}
