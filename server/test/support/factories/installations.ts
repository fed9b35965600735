import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createProduct } from './catalogue.js';
import { SAMPLE_PHOTO } from './photos.js';

let serialCount = 0;

/** Sends POST /installations and returns the response. Without `productId`, the bonus is 100 000. */
export async function submitInstallation(
  installer,
  { photos = [SAMPLE_PHOTO], ...overrides } = {},
) {
  serialCount += 1;
  const fields = {
    clientId: randomUUID(),
    serial: `PR80A${2_600_000 + serialCount}`,
    ...overrides,
  };
  fields.productId ??= (await createProduct()).id;

  const request = installer.api.post('/installations').field(fields);
  for (const photo of photos) request.attach('photos', photo, 'photo.jpg');
  return request;
}

export async function createInstallation(installer, overrides) {
  const response = await submitInstallation(installer, overrides);
  expect(response.status, response.text).toBe(201);
  return response.body;
}

export async function createApprovedInstallation(installer, admin, overrides) {
  const { id } = await createInstallation(installer, overrides);
  const response = await admin.api.post(`/admin/installations/${id}/approve`).expect(200);
  return response.body;
}
