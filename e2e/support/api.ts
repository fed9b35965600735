import { API_ORIGIN } from './environment';

/** Each method returns the response body and throws on an error status. */
export function createApiClient(headers = {}) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${API_ORIGIN}/api/v1${path}`, {
      method,
      headers: isJson ? { ...headers, 'Content-Type': 'application/json' } : headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok)
      throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

export async function getSmsCode(phone) {
  const response = await fetch(`${API_ORIGIN}/dev/sms-messages?${new URLSearchParams({ phone })}`);
  const messages = await response.json();
  return messages.at(-1).text.match(/\d{6}/)[0];
}

/** Returns the session cookie and an `api` client that sends it. */
export async function signInAdmin(credentials) {
  const response = await fetch(`${API_ORIGIN}/api/v1/admin/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(credentials),
  });
  const [name, value] = response.headers.get('set-cookie').split(/[=;]/);
  return { cookie: { name, value }, api: createApiClient({ Cookie: `${name}=${value}` }) };
}

/** Returns the user's fields, its `token` and an `api` client. `profile` registers a new phone. */
export async function signInInstaller(phone, profile = {}) {
  await createApiClient().post('/auth/login', { phone });
  const { token, user } = await createApiClient().post('/auth/verify', {
    phone,
    code: await getSmsCode(phone),
    ...profile,
  });
  return { ...user, token, api: createApiClient({ Authorization: `Bearer ${token}` }) };
}
