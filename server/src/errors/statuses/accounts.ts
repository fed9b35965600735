export const ACCOUNT_ERROR_STATUSES = {
  account_not_active: 403,
  phone_already_registered: 409,
  deletion_blocked: 409,
  invalid_code: 422,
  code_expired: 422,
  registration_required: 422,
  unknown_region: 422,
  code_attempts_exceeded: 429,
  resend_too_soon: 429,
  sms_unavailable: 503,
};
