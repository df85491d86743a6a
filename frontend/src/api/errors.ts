import { DomainError, type ErrorBody } from '@tallygrove/core/errors';

/** The server answered with an error. */
export class ApiError extends DomainError {
  readonly status: number;

  constructor(status: number, { code, message, details }: ErrorBody) {
    super(code, message, details);
    this.status = status;
  }
}

/** No answer came from the server. The request may or may not have been applied. */
export class NetworkError extends Error {
  readonly reason: 'timeout' | 'unreachable';

  constructor(reason: 'timeout' | 'unreachable', message: string) {
    super(message);
    this.reason = reason;
  }
}

export function hasErrorCode(error: unknown, code: DomainError['code']): error is DomainError {
  return error instanceof DomainError && error.code === code;
}
