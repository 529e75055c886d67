import { afterAll, beforeAll } from 'vitest';
import {
  createStandInProcessor,
  DECLINING_CARD_NUMBER,
  submitCardNumber,
} from '../../dev/server/card-processor';
import { createApiCluster, type ApiCluster } from '../support/api-cluster';
import { APPROVED_CARD_NUMBER } from '../support/defaults';
import { definePaymentAdapterContract } from './payment-adapter-contract';

const CARD_NUMBERS = { approving: APPROVED_CARD_NUMBER, declining: DECLINING_CARD_NUMBER };

let cluster: ApiCluster;

beforeAll(async () => {
  cluster = await createApiCluster();
});
afterAll(() => cluster.destroy());

definePaymentAdapterContract(() => ({
  paymentProcessor: createStandInProcessor(cluster.pool, () => 'http://localhost'),
  completeCardPage: ({ setupId }, behaviour) =>
    submitCardNumber(cluster.pool, setupId, CARD_NUMBERS[behaviour]),
}));
