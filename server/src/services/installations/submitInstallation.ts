import { MAX_OFFLINE_SECONDS } from '../../config/limits.js';
import { isUniqueViolation } from '../../database/queries.js';
import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { Installation } from '../../models/Installation.js';
import { Product } from '../../models/Product.js';
import type { User } from '../../models/User.js';
import type { InstallationInput, InstallationView } from '../../schemas/installations.js';
import { addSeconds } from '../../time/Clock.js';
import { lockActiveInstaller } from '../accounts/accountGuards.js';
import { createBonusBreakdown, findBestPromo } from '../catalogue/bonus.js';
import { listUnexpiredPromos } from '../catalogue/promoQueries.js';
import { getStatusPct } from '../catalogue/statusRules.js';
import { registerPhotos, runWithStoredPhotos, type StoredPhoto } from '../files/photoStorage.js';
import { recordBackdatedPromo } from '../fraud/recordBackdatedPromo.js';
import { recordPhotoHashes, scanPhotos } from '../fraud/similarPhotos.js';
import { assertSameRequest } from '../idempotency/assertSameRequest.js';
import type { ServiceContext } from '../ServiceContext.js';
import { addWalletTx } from '../wallet/ledger.js';
import { getInstallation } from './installationQueries.js';

/** The phone's clock is trusted only within the offline period before receipt. */
function resolveSubmittedAt(reportedAt: Date | undefined, receivedAt: Date): Date {
  if (!reportedAt || reportedAt > receivedAt) return receivedAt;
  return reportedAt >= addSeconds(receivedAt, -MAX_OFFLINE_SECONDS) ? reportedAt : receivedAt;
}

async function getAvailableProduct(productId: string, submittedAt: Date): Promise<Product> {
  const product = await Product.findByPk(productId);
  if (!product || (product.deactivatedAt && product.deactivatedAt <= submittedAt)) {
    throw new ApiError('product_unavailable', `productId ${productId} is unknown or inactive`);
  }
  return product;
}

async function findOriginalSubmission(
  userId: string,
  { clientId, serial, productId }: InstallationInput,
): Promise<Installation | null> {
  const original = await Installation.findOne({ where: { userId, clientId } });
  if (original) assertSameRequest(original, { serial, productId });
  return original;
}

async function insertInstallation(
  context: ServiceContext,
  user: User,
  input: InstallationInput,
  photos: StoredPhoto[],
): Promise<Installation> {
  const receivedAt = context.clock.getTime();
  const submittedAt = resolveSubmittedAt(input.submittedAt, receivedAt);
  const product = await getAvailableProduct(input.productId, submittedAt);
  const promos = await listUnexpiredPromos(submittedAt);
  const breakdown = createBonusBreakdown(
    {
      bonusBase: product.baseBonusUzs,
      statusLevel: user.statusLevel,
      statusPct: await getStatusPct(user.statusLevel),
    },
    findBestPromo(promos, product.id, submittedAt),
  );

  const installation = await Installation.create({
    ...breakdown,
    clientId: input.clientId,
    userId: user.id,
    serial: input.serial,
    productId: product.id,
    photoIds: await registerPhotos(context, photos, { purpose: 'installation', ownerId: user.id }),
    lat: input.lat,
    lng: input.lng,
    state: 'pending',
    submittedAt,
    receivedAt,
  });
  await addWalletTx(context, {
    userId: user.id,
    type: 'bonus',
    amountUzs: installation.bonusTotal,
    refId: installation.id,
    title: product.modelName,
  });
  await recordBackdatedPromo(installation, promos);
  return installation;
}

async function saveSubmission(
  context: ServiceContext,
  userId: string,
  input: InstallationInput,
  photos: StoredPhoto[],
): Promise<Installation> {
  const photoScan = await scanPhotos(context, { userId, serial: input.serial }, photos);
  try {
    return await runInTransaction(async () => {
      const user = await lockActiveInstaller(userId);
      const original = await findOriginalSubmission(userId, input);
      if (original) return original;
      const installation = await insertInstallation(context, user, input, photos);
      await recordPhotoHashes(installation, photoScan);
      return installation;
    });
  } catch (error) {
    if (!isUniqueViolation(error, 'installations_serial_key')) throw error;
    throw new ApiError('serial_already_registered', `serial ${input.serial} is already registered`);
  }
}

export async function submitInstallation(
  context: ServiceContext,
  userId: string,
  input: InstallationInput,
): Promise<InstallationView> {
  // This unlocked check spares a retry the photo processing; `saveSubmission` repeats it locked.
  const installation =
    (await findOriginalSubmission(userId, input)) ??
    (await runWithStoredPhotos(context, { uploaderId: userId, contents: input.photos }, (photos) =>
      saveSubmission(context, userId, input, photos),
    ));
  return getInstallation(userId, installation.id);
}
