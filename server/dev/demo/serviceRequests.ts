import type { RequestInput } from '../../src/schemas/adminServiceRequests.js';
import { cancelRequest } from '../../src/services/serviceRequests/cancelRequest.js';
import { completeRequest } from '../../src/services/serviceRequests/completeRequest.js';
import { approveFee } from '../../src/services/serviceRequests/decideFee.js';
import { releaseOwnRequest } from '../../src/services/serviceRequests/releaseRequest.js';
import { createRequest } from '../../src/services/serviceRequests/saveRequest.js';
import { takeRequest } from '../../src/services/serviceRequests/takeRequest.js';
import { createPastContext, getCyclicItem, type DemoContext } from './demoContext.js';
import { drawInstallationPhoto } from './drawInstallationPhoto.js';

type Outcome = 'open' | 'taken' | 'released' | 'done' | 'feePending' | 'feeApproved' | 'cancelled';
type RequestRow = [
  customerName: string,
  problem: string,
  ageDays: number,
  outcome: Outcome,
  installerIndex: number,
];

/** Invented people, oldest request first. A request is in the region of its row's installer. */
const REQUEST_ROWS: RequestRow[] = [
  ['Gulnora Ahmedova', 'Isitish elementi kuygan', 16, 'feeApproved', 0],
  ['Tohir Mo‘minov', 'Bakni tozalash kerak', 9, 'done', 0],
  ['Zuhra Qosimova', 'Qurilma shovqin qilyapti', 6, 'cancelled', 0],
  ['Ikrom Sharipov', 'Displey yonmayapti', 2.4, 'feePending', 0],
  ['Nigora Valiyeva', 'Avtomat o‘chirib qo‘yyapti', 1.8, 'taken', 7],
  ['Shavkat Olimov', 'Termostat ishlamayapti', 1.2, 'released', 1],
  ['Mavluda Rajabova', 'Issiq suv bosimi past', 0.4, 'open', 15],
  ['Dilshod Rahimov', 'Suv isimayapti, chirog‘i yonib turibdi', 0.15, 'taken', 0],
  ['Bahrom Soliyev', 'Anodni almashtirish kerak', 0.12, 'open', 7],
  ['Feruza Nurmatova', 'Klapandan suv tomchilayapti', 0.05, 'open', 0],
  ['Kamola Ortiqova', 'Suv isimayapti', 0.008, 'open', 0],
];

const CITY_CENTRES: Record<string, [lat: number, lng: number]> = {
  'UZ-NG': [40.9983, 71.6726],
  'UZ-TK': [41.2995, 69.2401],
  'UZ-SA': [39.6542, 66.9597],
};
const STREET_NAMES = ['Bobur', 'Mustaqillik', 'Navoiy', 'Amir Temur', 'Do‘stlik'];
const FEES_UZS = [150_000, 120_000, 180_000, 140_000, 90_000];

function createInput(demo: DemoContext, row: RequestRow, index: number): RequestInput {
  const [customerName, problem, , outcome, installerIndex] = row;
  const { regionId } = getCyclicItem(demo.installers, installerIndex);
  const centre = CITY_CENTRES[regionId];
  if (!centre) throw new Error(`CITY_CENTRES has no entry for regionId ${regionId}`);
  const offsetDegrees = 0.017 * (REQUEST_ROWS.length - index);
  return {
    regionId,
    customerName,
    customerPhone: `+998${902_000_001 + index}`,
    backupPhone: `+998${932_000_001 + index}`,
    address: `${getCyclicItem(STREET_NAMES, index)} ko‘chasi, ${5 + index}-uy`,
    lat: Number((centre[0] + offsetDegrees).toFixed(4)),
    lng: Number((centre[1] - offsetDegrees).toFixed(4)),
    productId: getCyclicItem(demo.products, index).id,
    problem,
    feeUzs: getCyclicItem(FEES_UZS, index),
    feePayer: ['feePending', 'feeApproved', 'released'].includes(outcome)
      ? 'manufacturer'
      : 'customer',
  };
}

async function loadRequest(demo: DemoContext, row: RequestRow, index: number): Promise<void> {
  const { context, adminId } = demo;
  const [, , ageDays, outcome, installerIndex] = row;
  const installerId = getCyclicItem(demo.installers, installerIndex).id;
  const { id } = await createRequest(
    createPastContext(context, ageDays),
    adminId,
    createInput(demo, row, index),
  );
  if (outcome === 'open') return;

  await takeRequest(createPastContext(context, ageDays - 0.02), installerId, id);
  if (outcome === 'taken') return;

  const laterContext = createPastContext(context, ageDays - 0.14);
  if (outcome === 'released') {
    await releaseOwnRequest(laterContext, installerId, id, 'Kerakli ehtiyot qism menda yo‘q.');
  } else if (outcome === 'cancelled') {
    await cancelRequest(laterContext, adminId, id, 'Mijoz chaqiruvdan voz kechdi.');
  } else {
    await completeRequest(laterContext, installerId, id, {
      photo: await drawInstallationPhoto(`service-request:${index}`),
      note: 'Nosozlik bartaraf etildi. Qurilma mijoz oldida tekshirildi.',
    });
    if (outcome === 'feeApproved')
      await approveFee(createPastContext(context, ageDays - 1), adminId, id);
  }
}

export async function loadServiceRequests(demo: DemoContext): Promise<void> {
  for (const [index, row] of REQUEST_ROWS.entries()) await loadRequest(demo, row, index);
}
