export const INSTALLATION_ERROR_STATUSES = {
  serial_already_registered: 409,
  serial_prefix_already_used: 409,
  already_reviewed: 409,
  product_unavailable: 422,
  invalid_status_rules: 422,
};
