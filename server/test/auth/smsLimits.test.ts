import { expect, it, vi } from 'vitest';
import { describeError, sendInParallel } from '../support/requests.js';
import { createApiClient, server, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

function requestCode({ phone = '+998901234567', ipAddress = '127.0.0.2' } = {}) {
  return createApiClient({ 'X-Forwarded-For': ipAddress }).post('/auth/login').send({ phone });
}

async function requestCodes(codeCount, options) {
  for (let index = 0; index < codeCount; index += 1) {
    await requestCode(options);
    server.context.clock.advanceSeconds(60);
  }
}

it('refuses a resend within 60 seconds', async () => {
  await requestCode();

  expect(describeError(await requestCode())).toBe('429 resend_too_soon');
});

it('sends one SMS for parallel requests', async () => {
  await sendInParallel(5, () => requestCode());

  expect(server.context.smsGateway.messages).toHaveLength(1);
});

it('refuses the 11th code of a day for one phone and IP address', async () => {
  await requestCodes(10);

  expect(describeError(await requestCode())).toBe('429 rate_limited');
});

it("does not let one IP address exhaust a phone's codes", async () => {
  await requestCodes(35);

  const response = await requestCode({ ipAddress: '127.0.0.3' });

  expect(response.status).toBe(200);
});

it('refuses the 31st code of a day for one phone', async () => {
  for (const ipAddress of ['127.0.0.3', '127.0.0.4', '127.0.0.5'])
    await requestCodes(10, { ipAddress });

  expect(describeError(await requestCode())).toBe('429 rate_limited');
});

it('limits the requests of one IP address across phones', async () => {
  server.context.config.rateLimits.smsPerIp.maxCount = 1;
  await requestCode({ phone: '+998901111111' });

  expect(describeError(await requestCode())).toBe('429 rate_limited');
});

it('allows an immediate retry after the SMS gateway fails', async () => {
  vi.spyOn(server.context.smsGateway, 'sendSms').mockRejectedValueOnce(
    new Error('Gateway is down'),
  );
  await requestCode().expect(503);

  const response = await requestCode();

  expect(response.status).toBe(200);
});
