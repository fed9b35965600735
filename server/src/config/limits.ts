import { DAY_SECONDS, MINUTE_SECONDS } from '../time/durations.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = 100 * 1024;
export const MAX_PHOTO_BYTES = 15 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_PIXELS = 60_000_000;
export const MAX_INSTALLATION_PHOTO_COUNT = 3;
export const MAX_IMPORT_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 200_000;

// A workbook is built in memory; these limits keep the process below 500 MB.
export const MAX_EXPORTED_INSTALLATION_COUNT = 20_000;
export const MAX_EXPORTED_STATEMENT_COUNT = 55_000;

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 1_000;
export const MAX_CHAT_MESSAGE_LENGTH = 4_000;
export const MAX_NEWS_BODY_LENGTH = 20_000;

export const MAX_AMOUNT_UZS = 1_000_000_000;
export const MIN_PAYOUT_UZS = 50_000;
export const MAX_BONUS_PCT = 500;
export const MAX_SAVED_CARD_COUNT = 5;
export const MAX_PAYOUT_BATCH_SIZE = 100;
export const MAX_GIFT_STOCK = 1_000_000;
export const MAX_STATUS_THRESHOLD = 1_000_000;
export const MAX_OFFLINE_SECONDS = 7 * DAY_SECONDS;

export const MAX_TAKEN_REQUEST_COUNT = 2;
export const MAX_DAILY_RELEASE_COUNT = 3;

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const MAX_LEADERBOARD_ENTRY_COUNT = 50;

export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 200;
export const SMS_CODE_TTL_SECONDS = 5 * MINUTE_SECONDS;
export const MAX_SMS_CODE_ATTEMPT_COUNT = 5;
