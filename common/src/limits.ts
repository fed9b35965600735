/** The server enforces these limits; the clients mirror them for earlier feedback. */
export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 1_000;
export const MAX_CHAT_MESSAGE_LENGTH = 4_000;
export const MAX_NEWS_BODY_LENGTH = 20_000;
export const MAX_AMOUNT_UZS = 1_000_000_000;
export const MIN_PAYOUT_UZS = 50_000;
export const MAX_BONUS_PCT = 500;
export const MAX_STATUS_THRESHOLD = 1_000_000;
export const MAX_GIFT_STOCK = 1_000_000;
export const MAX_SAVED_CARD_COUNT = 5;
export const MAX_INSTALLATION_PHOTO_COUNT = 3;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_PAGE_SIZE = 100;
export const MIN_PASSWORD_LENGTH = 12;
