import { FILE_URL_PREFIX } from '../files/fileAddresses.js';

export const REQUEST_TABLES = 'service_requests r LEFT JOIN products p ON p.id = r.product_id';

/** The columns without customer data. */
export const SUMMARY_COLUMNS = `
  r.id, r.number, r.state, r.region_id AS "regionId", r.product_id AS "productId",
  p.model_name AS "modelName", r.problem, r.fee_uzs AS "feeUzs", r.fee_payer AS "feePayer",
  r.created_at AS "createdAt"`;

export const DETAIL_COLUMNS = `${SUMMARY_COLUMNS},
  r.customer_name AS "customerName", r.customer_phone AS "customerPhone",
  r.backup_phone AS "backupPhone", r.address, r.lat, r.lng,
  r.taken_by AS "takenBy", r.taken_at AS "takenAt", r.completed_at AS "completedAt",
  '${FILE_URL_PREFIX}' || r.completed_photo_id AS "completedPhotoUrl", r.note,
  r.cancel_reason AS "cancelReason", r.fee_state AS "feeState",
  r.fee_decline_reason AS "feeDeclineReason"`;
