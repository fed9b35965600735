import {
  createInstallation,
  createPage,
  createProduct,
  createUser,
  STATUS_RULES,
} from './factories';
import { ResponseError } from './FakeApiServer';

export const SMS_CODE = '123456';

/** Stores an upload once per `clientId`, as the API contract promises. */
export function storeInstallation(records, { clientId, serial }) {
  if (!records.installations.some((installation) => installation.clientId === clientId)) {
    records.installations.unshift(
      createInstallation({ clientId, serial, userId: records.user.id }),
    );
  }
  return records.installations.find((installation) => installation.clientId === clientId);
}

/** Serves the routes that every start of the app calls. Returns the records, for a test to edit. */
export function addDefaultHandlers(api) {
  const records = {
    user: createUser(),
    wallet: {
      availableUzs: 1_240_000,
      confirmedUzs: 3_390_000,
      pendingUzs: 77_000,
      paidUzs: 2_000_000,
    },
    products: [
      createProduct(),
      createProduct({
        id: 'standard-50',
        series: 'standard',
        modelName: 'Standard 50 L',
        serialPrefix: 'ST50',
      }),
    ],
    promos: [],
    installations: [],
    walletTxs: [],
    openRequests: [],
    assignedRequests: [],
    notifications: [],
  };

  api.setResponse('GET /health/ready', { status: 'ok' });
  api.setResponse('GET /regions', createPage([{ id: 'UZ-NG', nameUz: 'Namangan viloyati' }]));
  api.setResponse('GET /status-rules', createPage(STATUS_RULES));
  api.setResponse('POST /auth/register', { resendAfterSeconds: 60 });
  api.setResponse('POST /auth/login', { resendAfterSeconds: 60 });
  api.setResponse('POST /auth/logout', undefined);
  api.setHandler('POST /auth/verify', ({ body }) => {
    if (body.code !== SMS_CODE) throw new ResponseError(422, 'invalid_code');
    return { token: `token-${api.requests.length}`, user: records.user };
  });

  api.setHandler('GET /me', () => records.user);
  api.setHandler('PATCH /me', ({ body }) => Object.assign(records.user, body));
  api.setHandler('GET /products', () => createPage(records.products));
  api.setHandler('GET /promos', () => createPage(records.promos));
  api.setHandler('GET /wallet', () => records.wallet);
  api.setHandler('GET /wallet/transactions', () => createPage(records.walletTxs));

  api.setHandler('GET /installations', ({ query }) =>
    createPage(records.installations.filter(({ state }) => !query.state || state === query.state)),
  );
  api.setHandler('GET /installations/:id', ({ params }) =>
    records.installations.find(({ id }) => id === params.id),
  );
  api.setHandler('POST /installations', ({ body }) => storeInstallation(records, body));
  api.setHandler('GET /service-requests', () => createPage(records.openRequests));
  api.setHandler('GET /service-requests/assigned', () => createPage(records.assignedRequests));
  api.setHandler('GET /service-requests/counts', () => ({
    openCount: records.openRequests.length,
    takenCount: records.assignedRequests.filter(({ state }) => state === 'taken').length,
  }));
  api.setHandler('GET /notifications', () => createPage(records.notifications));
  api.setHandler('GET /notifications/unread-count', () => ({
    unreadCount: records.notifications.filter(({ readAt }) => readAt === null).length,
  }));
  api.setHandler('POST /notifications/read', ({ body }) => {
    for (const notification of records.notifications) notification.readAt = body.readUntil;
  });
  return records;
}
