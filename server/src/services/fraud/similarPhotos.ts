import { acquireTransactionLock } from '../../database/acquireTransactionLock.js';
import { selectRow, selectRows } from '../../database/queries.js';
import type { Installation } from '../../models/Installation.js';
import { PhotoHash } from '../../models/PhotoHash.js';
import { addSeconds } from '../../time/Clock.js';
import { DAY_SECONDS } from '../../time/durations.js';
import type { StoredPhoto } from '../files/photoStorage.js';
import type { ServiceContext } from '../ServiceContext.js';
import {
  calculatePerceptualHashes,
  listSegmentNeighbors,
  MAX_DETAIL_HAMMING_DISTANCE,
  MAX_SIMILAR_HAMMING_DISTANCE,
  SEGMENT_BIT_COUNT,
  SEGMENT_OFFSETS,
  type PerceptualHashes,
} from './perceptualHash.js';

const COMPARISON_PERIOD_SECONDS = 90 * DAY_SECONDS;

interface PhotoSearch {
  userId: string;
  serial: string;
  photos: (PerceptualHashes & { fileId: string })[];
  /** Other installers' photos are compared from this time on. */
  periodStart: Date;
}

interface PhotoMatch {
  fileId: string;
  similarFileId: string;
  distance: number;
}

interface PhotoScan extends PhotoSearch {
  matches: PhotoMatch[];
  /** `matches` covers every hash up to this sequence number. */
  lastSequenceNumber: number;
}

const SEGMENT_CONDITION = SEGMENT_OFFSETS.map(
  (offset) =>
    `substring(h.hash FROM ${offset + 1} FOR ${SEGMENT_BIT_COUNT})
       = ANY($segments${offset}::bit(${SEGMENT_BIT_COUNT})[])`,
).join(' OR ');

/** Returns the closest similar hash for each photo that has one. */
function findMatches(search: PhotoSearch, afterSequenceNumber: number): Promise<PhotoMatch[]> {
  const { userId, serial, photos, periodStart } = search;
  const segmentParameters = SEGMENT_OFFSETS.map((offset): [string, string[]] => [
    `segments${offset}`,
    photos.flatMap(({ hash }) => listSegmentNeighbors(hash, offset)),
  ]);
  // A serial can be submitted again only after a rejection, so an equal serial is a rejected attempt.
  return selectRows(
    `SELECT DISTINCT ON (photo.file_id) photo.file_id AS "fileId", h.file_id AS "similarFileId",
       bit_count(h.hash # photo.hash) AS distance
     FROM photo_hashes h
     JOIN unnest($fileIds::uuid[], $hashes::bit(64)[], $detailHashes::bit(256)[])
       AS photo (file_id, hash, detail_hash)
       ON bit_count(h.hash # photo.hash) <= ${MAX_SIMILAR_HAMMING_DISTANCE}
     WHERE h.sequence_number > $afterSequenceNumber
       AND (h.user_id = $userId OR (h.created_at >= $periodStart AND (${SEGMENT_CONDITION})))
       AND (h.user_id = $userId
         OR bit_count(h.detail_hash # photo.detail_hash) <= ${MAX_DETAIL_HAMMING_DISTANCE})
       AND NOT (h.user_id = $userId AND h.serial = $serial)
     ORDER BY photo.file_id, distance, h.sequence_number`,
    {
      userId,
      serial,
      periodStart,
      afterSequenceNumber,
      fileIds: photos.map((photo) => photo.fileId),
      hashes: photos.map((photo) => photo.hash),
      detailHashes: photos.map((photo) => photo.detailHash),
      ...Object.fromEntries(segmentParameters),
    },
  );
}

/** Compares a submission's photos with the stored ones. Call it before taking any lock. */
export async function scanPhotos(
  context: ServiceContext,
  submission: { userId: string; serial: string },
  storedPhotos: StoredPhoto[],
): Promise<PhotoScan> {
  const photos = await Promise.all(
    storedPhotos.map(async ({ id, thumbnail }) => ({
      fileId: id,
      ...(await calculatePerceptualHashes(thumbnail)),
    })),
  );
  const periodStart = addSeconds(context.clock.getTime(), -COMPARISON_PERIOD_SECONDS);
  const search = { ...submission, photos, periodStart };
  const { lastSequenceNumber } = await selectRow<{ lastSequenceNumber: number }>(
    'SELECT coalesce(max(sequence_number), 0) AS "lastSequenceNumber" FROM photo_hashes',
  );
  return { ...search, lastSequenceNumber, matches: await findMatches(search, 0) };
}

/**
 * Compares the photos with those stored since `scan`, and stores their hashes and matches. The lock
 * makes hashes commit in sequence order, so concurrent submissions see each other. All submissions
 * share it, so call this last in the transaction.
 */
export async function recordPhotoHashes(
  installation: Installation,
  scan: PhotoScan,
): Promise<void> {
  await acquireTransactionLock('photo_hashes');
  const matches = [...scan.matches, ...(await findMatches(scan, scan.lastSequenceNumber))].sort(
    (first, second) => first.distance - second.distance,
  );
  await PhotoHash.bulkCreate(
    scan.photos.map(({ fileId, hash, detailHash }) => ({
      fileId,
      hash,
      detailHash,
      installationId: installation.id,
      userId: installation.userId,
      serial: installation.serial,
      similarFileId: matches.find((match) => match.fileId === fileId)?.similarFileId ?? null,
      createdAt: installation.receivedAt,
    })),
  );
}
