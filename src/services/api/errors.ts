import { isAxiosError } from 'axios';

import type { ErrorBody } from '@/types/api';

/** The server's codes, and three for failures that arise on the device. */
export type ErrorCode = ErrorBody['code'] | 'connection_lost' | 'session_ended' | 'unexpected';

/** A failed request. Its `message` is written for the user. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    console.warn('An operation failed on the device.', error);
    return new ApiError('unexpected', 'Something went wrong. Try again.');
  }
  const body = error.response?.data;
  if (body?.code && body.message) return new ApiError(body.code, body.message);
  // A response without the API's error body comes from a proxy, so the outcome is unknown too.
  return new ApiError('connection_lost', "Couldn't reach Triple Bill. Check your connection.");
}
