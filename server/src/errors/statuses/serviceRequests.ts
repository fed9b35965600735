export const SERVICE_REQUEST_ERROR_STATUSES = {
  already_taken: 409,
};
