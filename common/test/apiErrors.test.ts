import { AxiosError } from 'axios';
import { expect, it } from 'vitest';
import { getFailureCode, isDefiniteRefusal } from '../src/apiErrors';

function createResponseError(status, data = {}) {
  return new AxiosError('Request failed', undefined, undefined, undefined, { status, data });
}

it.each([
  ['serial_already_registered', createResponseError(409, { code: 'serial_already_registered' })],
  ['unknown_error', createResponseError(422, { code: 'code_of_a_newer_server' })],
  ['service_unavailable', createResponseError(502, '<html>Bad Gateway</html>')],
  ['payload_too_large', createResponseError(413, null)],
  ['network_error', new AxiosError('Network Error')],
])('classifies a failure as %s', (expectedCode, error) => {
  expect(getFailureCode(error)).toBe(expectedCode);
});

it.each([400, 404, 409, 413, 422])('treats %i as a definite refusal', (status) => {
  expect(isDefiniteRefusal(createResponseError(status))).toBe(true);
});

it.each([401, 403, 408, 429, 500, 503])('treats %i as retryable', (status) => {
  expect(isDefiniteRefusal(createResponseError(status))).toBe(false);
});
