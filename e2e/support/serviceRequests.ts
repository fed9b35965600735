import { generateDigits } from './factories';

export function createServiceRequest(admin, overrides) {
  return admin.api.post('/admin/service-requests', {
    customerName: 'Dilshod Rahimov',
    customerPhone: '+998902000001',
    backupPhone: '+998932000002',
    address: 'Navoiy ko‘chasi, 12-uy',
    lat: 40.1158,
    lng: 67.8422,
    problem: `Suv isimayapti ${generateDigits(6)}`,
    feeUzs: 150_000,
    ...overrides,
  });
}

/** The last match is the innermost element that holds both the problem and a button: its card. */
export function clickTake(appPage, { problem }) {
  const takeButton = appPage.getByRole('button', { name: 'Qabul qilish' });
  return appPage
    .locator('div', { hasText: problem, has: takeButton })
    .last()
    .locator(takeButton)
    .click();
}
