import { vi } from 'vitest';
import type { TestApi } from './test-api';

/** For a test that makes an adapter fail on purpose. Lasts until the test ends. */
export function silenceErrorLog(api: TestApi) {
  vi.spyOn(api.context.logger, 'error').mockReturnValue();
}
