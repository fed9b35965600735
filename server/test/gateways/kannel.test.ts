import { expect, it } from 'vitest';
import { KannelSmsGateway } from '../../src/gateways/KannelSmsGateway.js';
import { startHttpStub } from '../support/startHttpStub.js';

function createGateway(baseUrl) {
  return new KannelSmsGateway({ baseUrl, username: 'usta', password: 'p&ss', sender: 'MohirUsta' });
}

it('sends the message as sendsms query parameters', async () => {
  const kannel = await startHttpStub(() => ({ status: 202, body: '0: Accepted for delivery' }));

  await createGateway(kannel.baseUrl).sendSms('+998901234567', 'Kod 123456');

  const [{ url }] = kannel.requests;
  expect(url.pathname + url.search).toBe(
    '/cgi-bin/sendsms?username=usta&password=p%26ss&from=MohirUsta&to=%2B998901234567&text=Kod+123456',
  );
});

it.each([400, 403, 503])('rejects when Kannel answers %i', async (status) => {
  const kannel = await startHttpStub(() => ({ status, body: 'Refused' }));

  await expect(createGateway(kannel.baseUrl).sendSms('+998901234567', 'Kod')).rejects.toThrow(
    `Kannel answered ${status}`,
  );
});
