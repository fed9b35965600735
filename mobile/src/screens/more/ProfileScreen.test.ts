import { screen } from '@testing-library/react-native';
import { renderSignedInApp, setAirplaneMode } from '../../../test/testApp';
import { fillField, pressButton, pressTab } from '../../../test/userActions';

async function editName() {
  await renderSignedInApp();
  await pressTab('Yana');
  await pressButton('Aziz Karimov');
  await fillField('Ism va familiya', 'Azizbek Karimov');
}

it('shows the saved name in More', async () => {
  await editName();

  await pressButton('Saqlash');

  expect(await screen.findByText('Azizbek Karimov')).toBeVisible();
});

it('keeps the typed name when saving fails', async () => {
  await editName();
  await setAirplaneMode(true);

  await pressButton('Saqlash');

  expect(await screen.findByText(/Server bilan aloqa yo‘q/)).toBeVisible();
  expect(screen.getByLabelText('Ism va familiya')).toHaveDisplayValue('Azizbek Karimov');
});
