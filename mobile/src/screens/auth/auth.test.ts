import { screen } from '@testing-library/react-native';
import { SMS_CODE } from '../../../test/addDefaultHandlers';
import { api, records, renderApp, restartApp } from '../../../test/testApp';
import { fillField, pressButton, selectOption, signIn } from '../../../test/userActions';

async function fillProfile() {
  await fillField('Ism va familiya', 'Aziz Karimov');
  await pressButton(/Hudud:/);
  await selectOption('Namangan viloyati');
}

async function submitSignUp(phone = '90 123 45 67') {
  renderApp();
  await fillProfile();
  await fillField('Telefon raqami', phone);
  await pressButton('SMS kod olish');
}

it('shows Pending without tabs after sign-up', async () => {
  records.user.accountState = 'pending';
  await submitSignUp();

  await fillField('SMS kod', SMS_CODE);

  expect(await screen.findByText('Faollashtirish kutilmoqda')).toBeVisible();
  expect(screen.queryByRole('tab')).toBeNull();
});

it.each(['+998 90 123 45 67', '8 90 123 45 67'])(
  'sends the phone "%s" in one form',
  async (phone) => {
    await submitSignUp(phone);
    await screen.findByLabelText('SMS kod');

    expect(api.listRequests('POST /auth/register')[0].body).toEqual({
      fullName: 'Aziz Karimov',
      phone: '+998901234567',
      regionId: 'UZ-NG',
    });
  },
);

it('names each missing field', async () => {
  renderApp();

  await pressButton('SMS kod olish');

  expect(await screen.findByText('Ism va familiyangizni kiriting')).toBeVisible();
  expect(screen.getByText(/9 xonali raqamni kiriting/)).toBeVisible();
  expect(screen.getByText('Ishlaydigan hududingizni tanlang')).toBeVisible();
});

it('keeps the input when the SMS cannot be sent', async () => {
  api.setError('POST /auth/register', 503, 'sms_unavailable');

  await submitSignUp();

  expect(await screen.findByText(/SMS yuborib bo‘lmadi/)).toBeVisible();
  expect(screen.getByLabelText('Ism va familiya')).toHaveDisplayValue('Aziz Karimov');
});

it('explains a wrong code', async () => {
  await submitSignUp();

  await fillField('SMS kod', '000000');

  expect(await screen.findByText(/Kod noto‘g‘ri/)).toBeVisible();
});

it('offers a resend when the countdown ends', async () => {
  api.setResponse('POST /auth/register', { resendAfterSeconds: 1 });
  await submitSignUp();

  await pressButton('Kodni qayta yuborish');

  expect(await screen.findByText('Yangi kod yuborildi')).toBeVisible();
});

it('registers an unknown phone with the code from its sign-in', async () => {
  api.setError('POST /auth/verify', 422, 'registration_required', { isOneTime: true });
  renderApp();
  await pressButton('Kirish');
  await signIn();
  await fillProfile();

  await pressButton('Davom etish');
  await screen.findByRole('tab', { name: 'Asosiy' });

  expect(api.listRequests('POST /auth/verify')[1].body).toMatchObject({
    code: SMS_CODE,
    fullName: 'Aziz Karimov',
    regionId: 'UZ-NG',
  });
});

it('stays signed in after a restart', async () => {
  renderApp();
  await pressButton('Kirish');
  await signIn();
  await screen.findByRole('tab', { name: 'Asosiy' });

  await restartApp();

  expect(await screen.findByRole('tab', { name: 'Asosiy' })).toBeVisible();
});
