export const ADMINISTRATOR_ERROR_STATUSES = {
  invalid_credentials: 401,
};
