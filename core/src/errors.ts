/** Every API error code with its HTTP status. The app translates each code. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_cursor: 400,
  invalid_signature: 401,
  unauthenticated: 401,
  code_invalid: 401,
  code_expired: 401,
  password_invalid: 401,
  pro_required: 402,
  creator_required: 403,
  reauthentication_required: 403,
  origin_not_allowed: 403,
  not_found: 404,
  group_not_found: 404,
  expense_not_found: 404,
  invite_code_invalid: 404,
  fx_rate_not_found: 404,
  version_conflict: 409,
  conversion_outdated: 409,
  id_in_use: 409,
  already_member: 409,
  person_already_claimed: 409,
  purchase_in_use: 409,
  /** Set by the app itself, on a write that a restore of the server's database lost. */
  missing_after_restore: 410,
  invite_code_used: 410,
  invite_code_reset: 410,
  payload_too_large: 413,
  image_too_large: 413,
  storage_full: 413,
  image_invalid: 415,
  amount_too_large: 422,
  amount_zero: 422,
  amount_negative: 422,
  payers_mismatch: 422,
  split_mismatch: 422,
  split_empty: 422,
  split_value_invalid: 422,
  duplicate_person: 422,
  transfer_parties_invalid: 422,
  person_not_in_group: 422,
  person_removed: 422,
  balance_not_settled: 422,
  last_member: 422,
  payment_pending: 422,
  payment_locked: 422,
  recurring_bill_active: 422,
  recurring_copy_limit: 422,
  group_deleted: 422,
  group_amount_limit: 422,
  group_member_limit: 422,
  user_group_limit: 422,
  receipt_not_found: 422,
  conversion_blocked: 422,
  import_invalid: 422,
  purchase_invalid: 422,
  rate_limited: 429,
  code_attempts_exceeded: 429,
  internal_error: 500,
  service_unavailable: 503,
  scan_timeout: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export type ErrorDetails = Record<string, string | number>;

/** The JSON body of every error response. `message` is technical and is never shown to users. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: ErrorDetails;
}

/** An expected refusal: a broken rule, a missing permission or an exceeded limit. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails | undefined;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}
