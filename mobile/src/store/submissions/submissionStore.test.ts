import { waitForEmptyQueue } from '../../../test/scanActions';
import { api, device, renderSignedInApp } from '../../../test/testApp';

/** What version 1 stores on a phone. Every later version must still send it, so never edit it. */
const VERSION_1_RECORD = {
  version: 1,
  state: {
    draft: {
      serial: '',
      productId: null,
      photoNames: [],
      coordinates: null,
      isPickingPhoto: false,
    },
    queuedItems: [
      {
        clientId: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
        serial: 'PR80A2604417',
        productId: 'premium-80',
        modelName: 'Premium 80 L',
        photoNames: ['stored.jpg'],
        coordinates: { lat: 41, lng: 71.67 },
        submittedAt: '2027-01-05T04:12:00.000Z',
        expectedBonus: {
          bonusBase: 100_000,
          statusLevel: 'bronze',
          statusPct: 0,
          statusBonusUzs: 0,
          promoTitle: null,
          promoPct: 0,
          promoBonusUzs: 0,
          bonusTotal: 100_000,
        },
        refusalCode: null,
      },
    ],
  },
};

it('sends a queue that was stored in format version 1', async () => {
  device.storedValues.set('submissions:user-aziz', JSON.stringify(VERSION_1_RECORD));
  device.storedPhotos.set('stored.jpg', 'photo content');

  await renderSignedInApp();
  await waitForEmptyQueue();

  expect(api.listRequests('POST /installations')[0].body).toEqual({
    clientId: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
    serial: 'PR80A2604417',
    productId: 'premium-80',
    submittedAt: '2027-01-05T04:12:00.000Z',
    lat: '41',
    lng: '71.67',
    photos: ['photo content'],
  });
});
