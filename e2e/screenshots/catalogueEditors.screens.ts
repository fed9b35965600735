import { clickButton } from '../support/appActions';
import { test } from '../support/fixtures';
import { captureConsole } from './capture';

const EDITOR_BUTTON_BY_PAGE = {
  catalogue: 'Model qo‘shish',
  promos: 'Aksiya qo‘shish',
  settings: 'Darajalarni tahrirlash',
};

for (const [pageName, buttonName] of Object.entries(EDITOR_BUTTON_BY_PAGE)) {
  test(pageName, async ({ consolePage }) => {
    await consolePage.goto(`/${pageName}`);
    await captureConsole(consolePage, pageName);
    await clickButton(consolePage, buttonName);
    await captureConsole(consolePage, `${pageName}-editor`);
  });
}
