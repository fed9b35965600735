import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { selectRows } from '../../src/database/queries.js';
import { requireRecord } from '../../src/errors/ApiError.js';
import type { InstallationInput, InstallationView } from '../../src/schemas/installations.js';
import { promoInputSchema } from '../../src/schemas/promos.js';
import { createPromo } from '../../src/services/catalogue/promos.js';
import { importFactorySerials } from '../../src/services/factorySerials/importFactorySerials.js';
import { approveInstallation } from '../../src/services/installations/reviewInstallation.js';
import { submitInstallation } from '../../src/services/installations/submitInstallation.js';
import { getTashkentDay } from '../../src/time/tashkent.js';
import { createPastContext, getCyclicItem, type DemoContext } from './demoContext.js';
import { drawInstallationPhoto } from './drawInstallationPhoto.js';

const UNLISTED_SERIAL = 'PR100A7777777';
/** The factory list names Standard 50 L; the installer chose Standard 80 L. */
const FACTORY_MISMATCH_SERIAL = 'ST80A2650112';
/** The factory list names no model; the installer chose Premium 100 L. */
const PREFIX_MISMATCH_SERIAL = 'CL30A2650245';
const CLUSTER_SIZE = 5;

interface DemoCase extends Partial<InstallationInput> {
  installerIndex: number;
  serial: string;
  /** Selects the submitted model. */
  serialPrefix: string;
  ageDays: number;
}

function getProductId(demo: DemoContext, serialPrefix: string): string {
  const product = demo.products.find((candidate) => candidate.serialPrefix === serialPrefix);
  return requireRecord(product, 'Product', serialPrefix).id;
}

function getPastTime(demo: DemoContext, dayCount: number): Date {
  return createPastContext(demo.context, dayCount).clock.getTime();
}

async function submitCase(demo: DemoContext, demoCase: DemoCase): Promise<InstallationView> {
  const { installerIndex, serialPrefix, ageDays, ...input } = demoCase;
  return submitInstallation(
    createPastContext(demo.context, ageDays),
    getCyclicItem(demo.installers, installerIndex).id,
    {
      ...input,
      clientId: randomUUID(),
      productId: getProductId(demo, serialPrefix),
      photos: input.photos ?? [await drawInstallationPhoto(input.serial)],
    },
  );
}

async function submitApprovedCase(demo: DemoContext, demoCase: DemoCase): Promise<void> {
  const { id } = await submitCase(demo, demoCase);
  const reviewContext = createPastContext(demo.context, demoCase.ageDays - 0.05);
  await approveInstallation(reviewContext, demo.adminId, id);
}

async function loadSerialCases(demo: DemoContext): Promise<void> {
  const demoCases = [
    { installerIndex: 20, serial: UNLISTED_SERIAL, serialPrefix: 'PR100', ageDays: 0.125 },
    { installerIndex: 21, serial: FACTORY_MISMATCH_SERIAL, serialPrefix: 'ST80', ageDays: 0.085 },
    { installerIndex: 22, serial: PREFIX_MISMATCH_SERIAL, serialPrefix: 'PR100', ageDays: 0.04 },
  ];
  await Promise.all(demoCases.map((demoCase) => submitCase(demo, demoCase)));
}

async function loadReusedPhoto(demo: DemoContext): Promise<void> {
  const unit = { installerIndex: 18, serialPrefix: 'PR80' };
  const photo = await drawInstallationPhoto('reused');
  await submitApprovedCase(demo, { ...unit, serial: 'PR80A2654391', ageDays: 9, photos: [photo] });
  const photos = [
    await sharp(photo).resize(600).jpeg({ quality: 70 }).toBuffer(),
    await drawInstallationPhoto('reused:second'),
  ];
  await submitCase(demo, { ...unit, serial: 'PR80A2654417', ageDays: 0.23, photos });
}

async function loadLocationCluster(demo: DemoContext): Promise<void> {
  await Promise.all(
    Array.from({ length: CLUSTER_SIZE }, (_, index) => {
      const demoCase = {
        installerIndex: 13,
        serial: `ST50A${2_650_300 + index}`,
        serialPrefix: 'ST50',
        ageDays: 0.065,
        lat: 41.2856 + index * 0.00006,
        lng: 69.2034,
      };
      return index === 0 ? submitCase(demo, demoCase) : submitApprovedCase(demo, demoCase);
    }),
  );
}

async function loadBackdatedPromo(demo: DemoContext): Promise<void> {
  const promo = promoInputSchema.parse({
    title: 'Uch kunlik aksiya',
    extraPct: 25,
    productIds: [getProductId(demo, 'ST100')],
    startsAt: getTashkentDay(getPastTime(demo, 6)),
    endsAt: getTashkentDay(getPastTime(demo, 4)),
  });
  await createPromo(createPastContext(demo.context, 7), demo.adminId, promo);
  await submitCase(demo, {
    installerIndex: 24,
    serial: 'ST100A2650458',
    serialPrefix: 'ST100',
    ageDays: 0.02,
    submittedAt: getPastTime(demo, 5),
  });
}

/** Lists units in stock, then every submitted unit except `UNLISTED_SERIAL`. */
async function loadFactoryList(demo: DemoContext): Promise<void> {
  const submittedUnits = await selectRows<{ serial: string; modelName: string }>(
    `SELECT i.serial, p.model_name AS "modelName" FROM installations i JOIN products p ON p.id = i.product_id
     ORDER BY i.received_at DESC`,
  );
  const stockUnits = demo.products.slice(0, 3).map(({ serialPrefix, modelName }, index) => ({
    serial: `${serialPrefix}A${2_660_000 + index}`,
    modelName,
  }));
  const modelBySerial = new Map(
    [...stockUnits, ...submittedUnits].map(({ serial, modelName }) => [serial, modelName]),
  );
  modelBySerial.delete(UNLISTED_SERIAL);
  modelBySerial.set(FACTORY_MISMATCH_SERIAL, 'Standard 50 L');
  modelBySerial.set(PREFIX_MISMATCH_SERIAL, '');

  const csv = [['Seriya raqami', 'Model'], ...modelBySerial].map((row) => row.join(';')).join('\n');
  await importFactorySerials(createPastContext(demo.context, 2), demo.adminId, Buffer.from(csv));
}

/** Adds one pending installation for each fraud flag. */
export async function loadFraudCases(demo: DemoContext): Promise<void> {
  await Promise.all([
    loadSerialCases(demo),
    loadReusedPhoto(demo),
    loadLocationCluster(demo),
    loadBackdatedPromo(demo),
  ]);
  await loadFactoryList(demo);
}
