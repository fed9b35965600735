export const SERVICE_REQUEST_ERROR_STATUSES = {
  already_taken: 409,
  request_terms_frozen: 409,
  taken_limit_reached: 422,
  release_limit_reached: 422,
  coordinates_swapped: 422,
  coordinates_outside_country: 422,
};
