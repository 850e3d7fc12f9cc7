import type {ErrorCode} from '../../src/shared/api';
import type {Refusal} from './route';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_name: 400,
  photo_invalid: 400,
  receipt_invalid: 400,
  unauthorized: 401,
  email_code_invalid: 401,
  email_code_expired: 401,
  apple_token_invalid: 401,
  account_deleted: 401,
  daily_limit_reached: 403,
  guild_owner_required: 403,
  not_found: 404,
  guild_code_not_found: 404,
  display_name_taken: 409,
  question_not_due: 409,
  stale_attempt: 409,
  stale_grade: 409,
  question_revised: 409,
  already_reported: 409,
  receipt_in_use: 409,
  guild_full: 409,
  guild_limit_reached: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  billing_unavailable: 503,
};

export function createSuccessResponse(body: unknown): Response {
  if (body === undefined) {
    return new Response(null, {status: 204});
  }
  return new Response(body instanceof Blob ? body : JSON.stringify(body));
}

export function createRefusalResponse({code, message}: Refusal): Response {
  return new Response(JSON.stringify({code, message}), {
    status: STATUS_BY_CODE[code],
  });
}
