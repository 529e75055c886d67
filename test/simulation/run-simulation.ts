import { addMilliseconds, MINUTE_MS } from '@hearthcut/core/durations';
import type { ApiCluster } from '../support/api-cluster';
import { HttpError } from '../support/http-client';
import { ACCOUNT_ACTIONS } from './account-actions';
import { createActionContext, type ActionContext } from './action-context';
import { ADMIN_ACTIONS } from './admin-actions';
import { BOOKING_ACTIONS } from './booking-actions';
import { assertInvariants } from './invariants';
import { Marketplace } from './marketplace';
import { NoCandidateError, Random } from './random';

export interface SimulationOptions {
  /** Fixes the choices, but not the order in which concurrent requests reach the database. */
  seed: number;
  minActionCount: number;
  clientCount: number;
  stylistCount: number;
}

const ACTIONS = { ...BOOKING_ACTIONS, ...ACCOUNT_ACTIONS, ...ADMIN_ACTIONS };
const WEIGHTED_ACTION_NAMES = Object.entries(ACTIONS).flatMap(([name, { weight }]) =>
  Array<string>(weight).fill(name),
);
const TIMER_PUSH_KINDS = ['expired', 'payment_reminder'];
const REQUIRED_OUTCOMES = [
  ...Object.entries(ACTIONS).flatMap(([name, { outcomes = [] }]) => [
    name,
    ...outcomes.map((outcome) => `${name}: ${outcome}`),
  ]),
  ...TIMER_PUSH_KINDS.map((kind) => `timer: ${kind}`),
];

const CONCURRENT_ACTION_COUNT = 8;
const ROUNDS_PER_CLOCK_MOVE = 6;
const MAX_EXTRA_ACTION_COUNT = 5000;

function incrementCount(counts: Record<string, number>, key: string) {
  counts[key] = (counts[key] ?? 0) + 1;
}

/**
 * Runs random actions over two API processes, and throws on a 5xx reply or a violated invariant.
 * It continues past `minActionCount` until every kind of action has succeeded.
 */
export async function runSimulation(cluster: ApiCluster, options: SimulationOptions) {
  const processes = await Promise.all([cluster.startProcess(), cluster.startProcess()]);
  const marketplace = new Marketplace(cluster, processes);
  const random = new Random(options.seed);
  const successCounts: Record<string, number> = {};
  const refusalCounts: Record<string, number> = {};
  let actionCount = 0;

  const listMissingOutcomes = () => REQUIRED_OUTCOMES.filter((outcome) => !successCounts[outcome]);
  const getTargetActionCount = () =>
    options.minActionCount + (listMissingOutcomes().length > 0 ? MAX_EXTRA_ACTION_COUNT : 0);

  async function runAction(name: string, context: ActionContext) {
    try {
      const outcome = await ACTIONS[name]!.run(context);
      incrementCount(successCounts, name);
      if (typeof outcome === 'string') incrementCount(successCounts, `${name}: ${outcome}`);
    } catch (error) {
      if (error instanceof NoCandidateError) return;
      if (!(error instanceof HttpError) || error.status >= 500) throw error;
      incrementCount(refusalCounts, Reflect.get(error, 'code'));
    }
    actionCount++;
  }

  async function runRounds(now: Date) {
    for (let roundIndex = 0; roundIndex < ROUNDS_PER_CLOCK_MOVE; roundIndex++) {
      await Promise.all(
        Array.from({ length: CONCURRENT_ACTION_COUNT }, () =>
          runAction(
            random.pickItem(WEIGHTED_ACTION_NAMES),
            createActionContext(marketplace, random.forkGenerator(), now),
          ),
        ),
      );
    }
  }

  async function countTimerPushes() {
    const { pushes } = await cluster.readOutbox();
    for (const kind of TIMER_PUSH_KINDS) {
      successCounts[`timer: ${kind}`] = pushes.filter((push) => push.kind === kind).length;
    }
  }

  try {
    while (actionCount < getTargetActionCount()) {
      await marketplace.fillRole(random.forkGenerator(), 'admin', 2);
      await marketplace.fillRole(random.forkGenerator(), 'stylist', options.stylistCount);
      await marketplace.fillRole(random.forkGenerator(), 'client', options.clientCount);

      const now = addMilliseconds(await cluster.getNow(), random.pickInteger(10, 180) * MINUTE_MS);
      await marketplace.setNow(now);
      await Promise.all([cluster.runSweeps(), runRounds(now)]);
      await countTimerPushes();
      await assertInvariants(marketplace);
    }
  } catch (cause) {
    const exits = await Promise.all(processes.map((api) => api.stop('SIGTERM')));
    const log = exits.map(({ stdout, stderr }) => stdout + stderr).join('\n');
    throw new Error(`Seed ${options.seed} failed after ${actionCount} actions. API log:\n${log}`, {
      cause,
    });
  }
  return { actionCount, successCounts, refusalCounts, missingOutcomes: listMissingOutcomes() };
}
