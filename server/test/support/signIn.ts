import { createApiClient } from './testServer.js';

export function signIn(phone, password) {
  return createApiClient().post('/admin/auth/login').send({ phone, password });
}
