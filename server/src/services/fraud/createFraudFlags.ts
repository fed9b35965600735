import type { FraudFlag, SimilarPhoto } from '../../schemas/fraudFlags.js';
import { getFileUrl } from '../files/fileAddresses.js';
import {
  CLUSTER_RADIUS_METERS,
  type FraudEvidence,
  type SimilarPhotoRow,
} from './listFraudEvidence.js';

const MIN_CLUSTER_SUBMISSION_COUNT = 5;

function presentSimilarPhoto(row: SimilarPhotoRow): SimilarPhoto {
  return {
    ...row,
    photoUrl: getFileUrl(row.fileId),
    similarPhotoUrl: getFileUrl(row.similarFileId),
    receivedAt: new Date(row.receivedAt),
  };
}

export function createFraudFlags(evidence: FraudEvidence): FraudFlag[] {
  const { modelName, serialPrefix, factoryModelName, prefixModelName, extraBonusUzs } = evidence;
  const submissionCount = evidence.nearbyCount + 1;
  const flags: FraudFlag[] = [];

  if (evidence.hasFactoryList && !evidence.isInFactoryList) {
    flags.push({ type: 'unlisted_serial' });
  }
  if (factoryModelName !== null && factoryModelName !== modelName) {
    flags.push({ type: 'factory_model_mismatch', factoryModelName });
  }
  if (prefixModelName !== modelName) {
    flags.push({ type: 'prefix_model_mismatch', prefixModelName, expectedPrefix: serialPrefix });
  }
  if (evidence.similarPhotos.length > 0) {
    flags.push({ type: 'similar_photo', matches: evidence.similarPhotos.map(presentSimilarPhoto) });
  }
  if (submissionCount >= MIN_CLUSTER_SUBMISSION_COUNT) {
    flags.push({
      type: 'location_cluster',
      submissionCount,
      radiusMeters: CLUSTER_RADIUS_METERS,
      nearbyInstallations: evidence.nearbyInstallations,
    });
  }
  if (extraBonusUzs !== null) flags.push({ type: 'backdated_promo', extraBonusUzs });
  return flags;
}
