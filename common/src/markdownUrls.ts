const OPENABLE_LINK_PATTERN = /^(https:\/\/|tel:)\S+$/i;
const UPLOADED_FILE_PATTERN = /^\/api\/v1\/files\/[\da-f-]{36}$/;

/** Any other link in a news body is rendered as plain text. */
export function isOpenableLink(url: unknown): url is string {
  return typeof url === 'string' && OPENABLE_LINK_PATTERN.test(url);
}

/** Any other image in a news body is rendered as its alternative text and never requested. */
export function isUploadedFileUrl(url: unknown): url is string {
  return typeof url === 'string' && UPLOADED_FILE_PATTERN.test(url);
}
