import { fireEventAsync, screen } from '@testing-library/react-native';
import { SMS_CODE } from './addDefaultHandlers';

async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

export function selectOption(name) {
  return pressControl('radio', name);
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Starts on the Sign-in screen. */
export async function signIn() {
  await fillField('Telefon raqami', '90 123 45 67');
  await pressButton('SMS kod olish');
  await fillField('SMS kod', SMS_CODE);
}

export async function signOut() {
  await pressTab('Yana');
  await pressButton('Chiqish');
  await pressButton('Hisobdan chiqish');
}
