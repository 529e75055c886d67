import { pathToFileURL } from 'node:url';
import type { VendorAdapters } from './ports';

const REQUIRED_METHODS: { [Name in keyof VendorAdapters]: (keyof VendorAdapters[Name])[] } = {
  smsSender: ['sendSms'],
  notifier: ['registerDevice', 'send'],
  paymentProcessor: [
    'beginCardSetup',
    'finishCardSetup',
    'removeCard',
    'charge',
    'findCharge',
    'refund',
  ],
};

/** Imports the operator's module; `modulePath` is relative to the working directory. */
export async function loadAdapters(modulePath: string): Promise<VendorAdapters> {
  const adapters = await import(pathToFileURL(modulePath).href);
  const missingMethods = Object.entries(REQUIRED_METHODS).flatMap(([name, methods]) =>
    methods
      .filter((method) => typeof adapters[name]?.[method] !== 'function')
      .map((method) => `${name}.${method}`),
  );
  if (missingMethods.length > 0) {
    throw new Error(`ADAPTERS_MODULE ${modulePath} does not export: ${missingMethods.join(', ')}`);
  }
  const { smsSender, paymentProcessor, notifier } = adapters as VendorAdapters;
  return { smsSender, paymentProcessor, notifier };
}
