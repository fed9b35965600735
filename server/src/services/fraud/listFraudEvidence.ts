import { selectRows } from '../../database/queries.js';
import type { InstallationState } from '../../models/Installation.js';
import type { NearbyInstallation } from '../../schemas/fraudFlags.js';

export const CLUSTER_RADIUS_METERS = 50;
const METERS_PER_DEGREE = 111_195;
const CLUSTER_RADIUS_DEGREES = CLUSTER_RADIUS_METERS / METERS_PER_DEGREE;
const MAX_LISTED_NEARBY_COUNT = 20;

export interface SimilarPhotoRow {
  fileId: string;
  similarFileId: string;
  installationId: string;
  serial: string;
  state: InstallationState;
  installerName: string;
  isSameInstaller: boolean;
  /** ISO 8601, because the row arrives as JSON. */
  receivedAt: string;
}

export interface FraudEvidence {
  installationId: string;
  modelName: string;
  serialPrefix: string;
  hasFactoryList: boolean;
  isInFactoryList: boolean;
  factoryModelName: string | null;
  /** The model with the longest prefix that matches the serial. */
  prefixModelName: string | null;
  similarPhotos: SimilarPhotoRow[];
  /** Other submissions of the same Tashkent day within the cluster radius. */
  nearbyCount: number;
  nearbyInstallations: NearbyInstallation[];
  extraBonusUzs: number | null;
}

const SELECT_PREFIX_MODEL = `
  SELECT model_name FROM products
  WHERE starts_with(i.serial, serial_prefix) AND (active OR id = i.product_id)
  ORDER BY length(serial_prefix) DESC, id = i.product_id DESC LIMIT 1`;

const SELECT_SIMILAR_PHOTOS = `
  SELECT h.file_id AS "fileId", h.similar_file_id AS "similarFileId", other.id AS "installationId",
    other.serial, other.state, u.full_name AS "installerName",
    other.user_id = i.user_id AS "isSameInstaller", other.received_at AS "receivedAt"
  FROM photo_hashes h
  JOIN photo_hashes similar_hash ON similar_hash.file_id = h.similar_file_id
  JOIN installations other ON other.id = similar_hash.installation_id
  JOIN users u ON u.id = other.user_id
  WHERE h.installation_id = i.id AND h.similar_file_id IS NOT NULL
  ORDER BY array_position(i.photo_ids, h.file_id)`;

/**
 * The equirectangular approximation, whose error is negligible at the cluster radius. It uses
 * numeric, because squaring a tiny double precision difference raises an underflow error.
 */
const DISTANCE_METERS = `${METERS_PER_DEGREE}
  * sqrt((other.lat - i.lat)::numeric ^ 2
    + ((other.lng - i.lng)::numeric * cosd(i.lat)::numeric) ^ 2)`;

const NEARBY_CONDITION = `other.id <> i.id
  AND (other.submitted_at AT TIME ZONE 'Asia/Tashkent')::date
    = (i.submitted_at AT TIME ZONE 'Asia/Tashkent')::date
  AND other.lat BETWEEN i.lat - ${CLUSTER_RADIUS_DEGREES} AND i.lat + ${CLUSTER_RADIUS_DEGREES}
  AND ${DISTANCE_METERS} <= ${CLUSTER_RADIUS_METERS}`;

const SELECT_NEARBY_INSTALLATIONS = `
  SELECT other.id, other.serial, other.state, u.full_name AS "installerName",
    round(${DISTANCE_METERS}) AS "distanceMeters"
  FROM installations other JOIN users u ON u.id = other.user_id
  WHERE ${NEARBY_CONDITION} ORDER BY "distanceMeters", other.id LIMIT ${MAX_LISTED_NEARBY_COUNT}`;

/** Reads current data, so a later import or a later submission nearby changes the evidence. */
export function listFraudEvidence(installationIds: string[]): Promise<FraudEvidence[]> {
  return selectRows(
    `SELECT i.id AS "installationId", p.model_name AS "modelName", p.serial_prefix AS "serialPrefix",
       EXISTS (SELECT FROM factory_serials) AS "hasFactoryList",
       f.serial IS NOT NULL AS "isInFactoryList", factory_product.model_name AS "factoryModelName",
       (${SELECT_PREFIX_MODEL}) AS "prefixModelName",
       (SELECT coalesce(json_agg(photo), '[]') FROM (${SELECT_SIMILAR_PHOTOS}) photo)
         AS "similarPhotos",
       (SELECT count(*) FROM installations other WHERE ${NEARBY_CONDITION}) AS "nearbyCount",
       (SELECT coalesce(json_agg(nearby), '[]') FROM (${SELECT_NEARBY_INSTALLATIONS}) nearby)
         AS "nearbyInstallations",
       b.extra_bonus_uzs AS "extraBonusUzs"
     FROM installations i
     JOIN products p ON p.id = i.product_id
     LEFT JOIN factory_serials f ON f.serial = i.serial
     LEFT JOIN products factory_product ON factory_product.id = f.product_id
     LEFT JOIN backdated_promos b ON b.installation_id = i.id
     WHERE i.id = ANY($installationIds::uuid[])`,
    { installationIds },
  );
}
