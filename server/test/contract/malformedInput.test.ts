import { beforeEach, expect, it } from 'vitest';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { describeError } from '../support/requests.js';
import { createApiClient, setUpTestServer } from '../support/testServer.js';
import { OPERATIONS, resolveSchema } from './operations.js';

setUpTestServer();

const JSON_OPERATIONS = OPERATIONS.filter(({ jsonSchema }) => jsonSchema);

let admin;
let installer;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createInstaller();
});

function startRequest({ access, method, url }) {
  return (access === 'admin' ? admin : installer).api[method](url);
}

/** Returns the distinct outcomes of sending one request to each operation. */
async function collectOutcomes(operations, sendRequest) {
  const outcomes = new Set();
  for (const operation of operations) outcomes.add(describeError(await sendRequest(operation)));
  return [...outcomes];
}

/** Sends `value` in every JSON field of `type`, and returns the fields that no error names. */
async function listAcceptingFields(type, value) {
  const acceptingFields = [];
  for (const operation of JSON_OPERATIONS) {
    const fieldNames = Object.entries(operation.jsonSchema.properties)
      .filter(([, schema]) => [resolveSchema(schema).type].flat().includes(type))
      .map(([fieldName]) => fieldName);
    const { body } = await startRequest(operation).send(
      Object.fromEntries(fieldNames.map((fieldName) => [fieldName, value])),
    );
    acceptingFields.push(
      ...fieldNames
        .filter((fieldName) => !body.fields?.[fieldName])
        .map((fieldName) => `${operation.name} ${fieldName}`),
    );
  }
  return acceptingFields;
}

it.each([
  ['not-a-uuid', '400 validation_failed'],
  ['%00', '400 validation_failed'],
  ['%E0%A4%A', '400 malformed_request'],
])('refuses the id %s on every path', async (id, expectedOutcome) => {
  const operations = OPERATIONS.filter(({ path }) => path.includes('{'));

  const outcomes = await collectOutcomes(operations, (operation) =>
    startRequest({ ...operation, url: operation.path.replace(/\{\w+\}/g, id) }),
  );

  expect(outcomes).toEqual([expectedOutcome]);
});

it.each([
  { cursor: 'abc' },
  { cursor: `${'9'.repeat(30)}_x` },
  { limit: 101 },
  { limit: 0 },
  { limit: '1e400' },
])('refuses the page query %o on every list', async (query) => {
  const operations = OPERATIONS.filter(({ queryParameters }) =>
    queryParameters.some(({ name }) => name === 'cursor'),
  );

  const outcomes = await collectOutcomes(operations, (operation) =>
    startRequest(operation).query(query),
  );

  expect(outcomes).toEqual(['400 validation_failed']);
});

it('names every query parameter that holds a NUL character', async () => {
  const acceptingParameters = [];
  for (const operation of OPERATIONS) {
    for (const { name } of operation.queryParameters) {
      const { body } = await startRequest(operation).query({ [name]: 'a\0b' });
      if (!body.fields?.[name]) acceptingParameters.push(`${operation.name} ${name}`);
    }
  }

  expect(acceptingParameters).toEqual([]);
});

it.each([
  ['truncated JSON', '{"reason":', '400 malformed_request'],
  ['an array', '[]', '400 validation_failed'],
  ['more than 100 kB', JSON.stringify({ reason: 'a'.repeat(110_000) }), '413 payload_too_large'],
])('refuses %s as any JSON body', async (_description, bodyText, expectedOutcome) => {
  const outcomes = await collectOutcomes(JSON_OPERATIONS, (operation) =>
    startRequest(operation).type('json').send(bodyText),
  );

  expect(outcomes).toEqual([expectedOutcome]);
});

it.each([
  ['without a boundary', 'multipart/form-data', 'text'],
  [
    'that is truncated',
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
  ],
])('refuses a multipart body %s', async (_description, contentType, bodyText) => {
  const operations = OPERATIONS.filter(({ isMultipart }) => isMultipart);

  const outcomes = await collectOutcomes(operations, (operation) =>
    startRequest(operation).set('Content-Type', contentType).send(bodyText),
  );

  expect(outcomes).toEqual(['400 malformed_request']);
});

it.each([
  ['a NUL character', 'a\0b'],
  ['an unpaired surrogate', 'a\uD800'],
])('names every stored text field that holds %s', async (_description, text) => {
  const acceptingFields = await listAcceptingFields('string', text);

  // A password is only hashed, so it may hold any character.
  expect(acceptingFields.filter((field) => !/password$/i.test(field))).toEqual([]);
});

it('names every text field beyond the longest limit', async () => {
  const acceptingFields = [];
  for (const operation of JSON_OPERATIONS) {
    for (const fieldName of Object.keys(operation.jsonSchema.properties)) {
      const { body } = await startRequest(operation).send({ [fieldName]: 'a'.repeat(20_001) });
      if (!body.fields?.[fieldName]) acceptingFields.push(`${operation.name} ${fieldName}`);
    }
  }

  expect(acceptingFields).toEqual([]);
});

it.each([1_000_000_001, -1_000_000_001, 1e300, 0.5])(
  'names every integer field that holds %d',
  async (value) => {
    expect(await listAcceptingFields('integer', value)).toEqual([]);
  },
);

it('answers an unknown route with a JSON error', async () => {
  expect(describeError(await createApiClient().get('/unknown'))).toBe('404 not_found');
});
