import { SAMPLE_PHOTO } from './photos.js';

export const REQUEST_INPUT = {
  regionId: 'UZ-NG',
  customerName: 'Dilshod Rahimov',
  customerPhone: '+998902000001',
  backupPhone: '+998932000002',
  address: 'Navoiy ko‘chasi, 12-uy',
  lat: 41.0153,
  lng: 71.6556,
  problem: 'Suv isimayapti',
  feeUzs: 150_000,
};

export async function createOpenRequest(admin, overrides = {}) {
  const response = await admin.api
    .post('/admin/service-requests')
    .send({ ...REQUEST_INPUT, ...overrides })
    .expect(201);
  return response.body;
}

export function takeRequest(installer, request) {
  return installer.api.post(`/service-requests/${request.id}/take`);
}

export function releaseRequest(installer, request) {
  return installer.api
    .post(`/service-requests/${request.id}/release`)
    .send({ reason: 'Ehtiyot qism yo‘q' });
}

export function completeRequest(installer, request, note = 'Termostat almashtirildi') {
  return installer.api
    .post(`/service-requests/${request.id}/complete`)
    .field({ note })
    .attach('photo', SAMPLE_PHOTO, 'photo.jpg');
}

export function sendAdminAction(admin, request, action) {
  return admin.api
    .post(`/admin/service-requests/${request.id}/${action}`)
    .send({ reason: 'Mijoz so‘radi' });
}

export async function createTakenRequest(admin, installer, overrides) {
  const response = await takeRequest(installer, await createOpenRequest(admin, overrides)).expect(
    200,
  );
  return response.body;
}

export async function createDoneRequest(admin, installer, overrides) {
  const response = await completeRequest(
    installer,
    await createTakenRequest(admin, installer, overrides),
  ).expect(200);
  return response.body;
}
