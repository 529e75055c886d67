import { DomainError, type ErrorCode } from '@hearthcut/core/errors';
import pTimeout, { TimeoutError } from 'p-timeout';
import type { AppContext } from './context';

export type AdapterOutcome<Value> =
  { status: 'returned'; value: Value } | { status: 'threw' | 'timed_out' };

/** Calls a vendor adapter with a timeout. Never call it inside a transaction. */
export async function attemptAdapterCall<Value>(
  context: AppContext,
  operation: string,
  call: () => Promise<Value>,
): Promise<AdapterOutcome<Value>> {
  try {
    const milliseconds = context.settings.ADAPTER_TIMEOUT_MS;
    return { status: 'returned', value: await pTimeout(Promise.resolve(call()), { milliseconds }) };
  } catch (error) {
    // A vendor's message may quote a phone number or a token, so it is not logged.
    const { name, code } = Object(error) as NodeJS.ErrnoException;
    context.logger.error({ operation, errorName: name, errorCode: code }, 'adapter call failed');
    return { status: error instanceof TimeoutError ? 'timed_out' : 'threw' };
  }
}

export async function callAdapterOrThrow<Value>(
  context: AppContext,
  operation: string,
  failureCode: ErrorCode,
  call: () => Promise<Value>,
): Promise<Value> {
  const outcome = await attemptAdapterCall(context, operation, call);
  if (outcome.status !== 'returned') throw new DomainError(failureCode);
  return outcome.value;
}
