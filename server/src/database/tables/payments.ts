import type { AdminActionType } from '@hearthcut/core/schemas/admin';
import type { PaymentKind, PaymentStatus, TransferStatus } from '@hearthcut/core/schemas/payments';
import type { Generated, GeneratedAlways } from 'kysely';
import type { SequencedRow } from './accounts';

interface AdminTransfer extends SequencedRow {
  stylistId: string;
  adminId: string;
  idempotencyKey: string;
  amountCents: number;
  createdAt: Date;
}

export interface PaymentTables {
  cardSetups: { id: string; clientId: string; createdAt: Date };
  paymentMethods: SequencedRow & {
    clientId: string;
    setupId: string;
    providerToken: string;
    brand: string;
    last4: string;
    isDefault: boolean;
  };
  payments: {
    id: Generated<string>;
    bookingId: string;
    attempt: number;
    kind: PaymentKind;
    status: PaymentStatus;
    amountCents: number;
    tipCents: number;
    stylistShareCents: number;
    providerToken: string | null;
    providerTxnId: string | null;
    brand: string | null;
    last4: string | null;
    failureReason: string | null;
    createdAt: Date;
  };
  refunds: AdminTransfer & {
    paymentId: string;
    bookingId: string;
    status: TransferStatus;
    stylistShareCents: number;
    reason: string;
    providerTxnId: string | null;
  };
  stylistBalances: {
    stylistId: string;
    earnedCents: Generated<number>;
    paidOutCents: Generated<number>;
    owedCents: GeneratedAlways<number>;
    lastPayoutAt: Date | null;
  };
  payouts: AdminTransfer & { reference: string };
  adminActions: {
    id: GeneratedAlways<number>;
    type: AdminActionType;
    adminId: string | null;
    subjectId: string | null;
    bookingId: string | null;
    amountCents: number | null;
    reason: string | null;
    createdAt: Date;
  };
}
