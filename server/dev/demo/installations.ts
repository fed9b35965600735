import { randomUUID } from 'node:crypto';
import type { InstallationView } from '../../src/schemas/installations.js';
import {
  approveInstallation,
  rejectInstallation,
} from '../../src/services/installations/reviewInstallation.js';
import { submitInstallation } from '../../src/services/installations/submitInstallation.js';
import { createPastContext, getCyclicItem, type DemoContext } from './demoContext.js';
import { drawInstallationPhoto } from './drawInstallationPhoto.js';
import { getSeededFraction } from './getSeededFraction.js';
import { INSTALLER_PROFILES } from './installerProfiles.js';

const HISTORY_DAYS = 180;
const REVIEW_DELAY_DAYS = 0.15;
const REJECT_REASONS = [
  'Suratda qurilma va ulangan quvurlar to‘liq ko‘rinmayapti.',
  'Seriya raqami suratdagi yorliqqa mos kelmadi.',
];

async function submitDemoInstallation(
  demo: DemoContext,
  installerIndex: number,
  unitIndex: number,
  ageDays: number,
): Promise<InstallationView> {
  const unitNumber = 2_600_000 + installerIndex * 1_000 + unitIndex * 13;
  const product = getCyclicItem(
    demo.products,
    Math.floor(getSeededFraction(`product:${unitNumber}`) * demo.products.length),
  );
  const serial = `${product.serialPrefix}A${unitNumber}`;
  const photoSeeds = ageDays < 3 ? [serial, `${serial}:second`] : [serial];

  return submitInstallation(
    createPastContext(demo.context, ageDays),
    getCyclicItem(demo.installers, installerIndex).id,
    {
      clientId: randomUUID(),
      serial,
      productId: product.id,
      photos: await Promise.all(photoSeeds.map(drawInstallationPhoto)),
    },
  );
}

async function loadInstallerHistory(
  demo: DemoContext,
  installerIndex: number,
  approvedCount: number,
): Promise<void> {
  const { context, adminId } = demo;
  for (let unitIndex = 0; unitIndex < approvedCount; unitIndex += 1) {
    const progress =
      (unitIndex + getSeededFraction(`age:${installerIndex}:${unitIndex}`)) / approvedCount;
    // The exponent makes recent weeks the busiest, as in a growing program.
    const ageDays = 0.4 + HISTORY_DAYS * (1 - progress) ** 1.4;
    const { id } = await submitDemoInstallation(demo, installerIndex, unitIndex, ageDays);
    await approveInstallation(createPastContext(context, ageDays - REVIEW_DELAY_DAYS), adminId, id);
  }

  if (approvedCount >= 8) {
    const { id } = await submitDemoInstallation(
      demo,
      installerIndex,
      approvedCount,
      0.55 + installerIndex,
    );
    const reason = getCyclicItem(REJECT_REASONS, installerIndex);
    await rejectInstallation(createPastContext(context, 0.4 + installerIndex), adminId, id, reason);
  }
  if (approvedCount >= 4) {
    await submitDemoInstallation(
      demo,
      installerIndex,
      approvedCount + 1,
      0.22 - installerIndex / 100,
    );
  }
}

export async function loadInstallations(demo: DemoContext): Promise<void> {
  await Promise.all(
    INSTALLER_PROFILES.map(({ approvedCount }, index) =>
      loadInstallerHistory(demo, index, approvedCount),
    ),
  );
}
