import { z } from 'zod';

/** The error catalogue. The app translates each code. */
export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_code: 401,
  invalid_refresh_token: 401,
  invalid_passkey: 401,
  not_a_member: 403,
  forbidden: 403,
  not_found: 404,
  version_conflict: 409,
  call_full: 409,
  record_deleted: 410,
  parent_deleted: 410,
  cursor_purged: 410,
  epoch_changed: 410,
  request_too_large: 413,
  file_too_large: 413,
  import_too_large: 413,
  import_too_many_rows: 413,
  import_too_many_columns: 413,
  report_too_large: 413,
  unsupported_file_type: 415,
  import_unreadable: 415,
  invalid_payload: 422,
  invalid_reference: 422,
  already_member: 422,
  last_owner: 422,
  too_many_photos: 422,
  expiry_before_issue: 422,
  zone_color_taken: 422,
  zone_in_use: 422,
  key_group_in_use: 422,
  invalid_compartment_pair: 422,
  import_empty: 422,
  import_unclosed_quote: 422,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorCodeSchema = z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .meta({ id: 'ErrorResponse' });

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_BY_ERROR_CODE[code];
  }
}
