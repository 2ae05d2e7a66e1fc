import type { ErrorCode } from '../api/generated/types.gen';

/** The server's code, or `unreachable` where no answer came from the server. */
export type ApiErrorCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string = code) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** What the user reads for each code. */
export const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  unreachable: 'We can’t reach Meantime. Check your connection and try again.',
  invalid_request: 'We couldn’t use that. Check what you entered and try again.',
  invalid_token: 'Your sign-in has ended. Sign in again to carry on.',
  account_deleted: 'This account has been deleted.',
  invalid_credentials: 'That email and password don’t match an account.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  email_taken: 'That email already has an account.',
  already_linked: 'This account already has an email.',
  sort_limit_reached: 'You’ve used this month’s free sorts.',
  pro_required: 'This is part of Meantime Pro.',
  regeneration_limit_reached: 'That’s all the new plans for today.',
  invalid_audio: 'We couldn’t read that recording. Try recording it again.',
  audio_too_long: 'That recording is too long. Keep it under 3 minutes.',
  payload_too_large: 'That’s too much to send at once. Try a smaller piece.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  not_found: 'We couldn’t find that. Updating the app may help.',
  sorting_failed: 'We couldn’t sort that. Your words are safe, so try again.',
  planning_failed: 'We couldn’t make a plan just now. Try again in a moment.',
  transcription_failed: 'We couldn’t turn that into text. Try again in a moment.',
  mail_failed: 'We couldn’t send the email. Check the address and try again.',
  service_unavailable: 'Meantime is busy right now. Try again in a moment.',
  internal_error: 'Something went wrong on our side. Try again in a moment.',
};

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}
