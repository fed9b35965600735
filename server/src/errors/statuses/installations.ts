export const INSTALLATION_ERROR_STATUSES = {
  serial_already_registered: 409,
  serial_prefix_already_used: 409,
  already_reviewed: 409,
  product_unavailable: 422,
  invalid_status_rules: 422,
  import_too_many_rows: 413,
  import_workbook_too_large: 413,
  import_unreadable_file: 422,
  import_no_serials: 422,
  import_ambiguous_columns: 422,
};
