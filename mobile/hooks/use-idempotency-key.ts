import { useRef } from 'react';
import { createUuid } from '../lib/uuid';
import type { Idempotent } from '../store/api/base-api';

interface IdempotencyKeys {
  /** Equal input gets the same key, so that a retry after a lost reply is not applied twice. */
  addIdempotencyKey: <Input extends object>(input: Input) => Idempotent<Input>;
  /** Call after a success if the same input may be sent again on purpose. */
  resetIdempotencyKey: () => void;
}

export function useIdempotencyKey(): IdempotencyKeys {
  const lastRequestRef = useRef<{ json: string; key: string } | null>(null);
  return {
    addIdempotencyKey(input) {
      const json = JSON.stringify(input);
      if (lastRequestRef.current?.json !== json)
        lastRequestRef.current = { json, key: createUuid() };
      return { ...input, idempotencyKey: lastRequestRef.current.key };
    },
    resetIdempotencyKey() {
      lastRequestRef.current = null;
    },
  };
}
