import { pathToFileURL } from 'node:url';
import { definePaymentAdapterContract } from './payment-adapter-contract';

const modulePath = process.env.ADAPTERS_MODULE;
const subject = modulePath && (await import(pathToFileURL(modulePath).href));
if (!subject?.paymentProcessor || !subject.completeCardPage) {
  throw new Error(
    'ADAPTERS_MODULE must name a module that exports paymentProcessor and completeCardPage; see docs/operating.md.',
  );
}

definePaymentAdapterContract(() => subject);
