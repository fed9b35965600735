export const ADMINISTRATOR_ERROR_STATUSES = {
  invalid_credentials: 401,
  last_administrator: 409,
  incorrect_password: 422,
  own_password_reset: 422,
  export_too_large: 422,
};
