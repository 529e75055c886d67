import { ERROR_CATALOG, type ErrorCode, type FieldErrors } from '@hearthcut/core/errors';
import { AxiosError, isAxiosError } from 'axios';
import { i18n } from '../../i18n/i18n';

const TRANSPORT_ERROR_CODES = ['offline', 'timeout', 'unexpected'] as const;
type TransportErrorCode = (typeof TRANSPORT_ERROR_CODES)[number];

const KNOWN_CODES = new Set<unknown>([...TRANSPORT_ERROR_CODES, ...Object.keys(ERROR_CATALOG)]);

/** A failed call. Branch on `code`; `message` is user-facing text. */
export interface ApiError {
  code: ErrorCode | TransportErrorCode;
  message: string;
  fields?: FieldErrors;
}

function isApiError(value: unknown): value is ApiError {
  return (
    typeof value === 'object' && value !== null && 'code' in value && KNOWN_CODES.has(value.code)
  );
}

function getTransportErrorCode(error: unknown): TransportErrorCode {
  if (!isAxiosError(error)) return 'unexpected';
  if (error.code === AxiosError.ETIMEDOUT) return 'timeout';
  return error.code === AxiosError.ERR_NETWORK ? 'offline' : 'unexpected';
}

/** Normalises anything that a call can throw or return as its error. */
export function toApiError(error: unknown): ApiError {
  const body: unknown = isAxiosError(error) ? error.response?.data : error;
  if (isApiError(body)) return { code: body.code, message: body.message, fields: body.fields };
  const code = getTransportErrorCode(error);
  return { code, message: i18n.t(`errors.${code}`) };
}

/** Whether the API refused the call, as opposed to a failure that a retry may not meet. */
export function isRefusal({ code }: ApiError): boolean {
  if (code === 'offline' || code === 'timeout' || code === 'unexpected') return false;
  return code !== 'rate_limited' && ERROR_CATALOG[code][0] < 500;
}
