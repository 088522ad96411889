import { clockTimeSchema } from '@ekimae/contract/primitives';
import { z } from 'zod';

import { createPersistedStore } from '@/store/createPersistedStore';

import type { QuietHours } from '../services/quietHours';

const subscriptionSchema = z.object({
  lineId: z.string(),
  /** Stored so that a background task can word a notification without loading the network. */
  lineName: z.string(),
  /** Earlier changes are not announced. It starts at the opt-in, and moves to each change. */
  notBeforeMs: z.number(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

const pushStateSchema = z.object({
  subscriptions: z.array(subscriptionSchema).catch([]),
  quietHours: z.object({ start: clockTimeSchema, end: clockTimeSchema }).nullable().catch(null),
  /** Counts opt-ins and opt-outs. */
  revision: z.number().catch(0),
  /** What the gateway last accepted. */
  registration: z
    .object({ revision: z.number(), tokenValue: z.string().nullable(), acceptedAtMs: z.number() })
    .nullable()
    .catch(null),
});
export type PushState = z.infer<typeof pushStateSchema>;

export const usePushStore = createPersistedStore<PushState>({
  name: 'push',
  version: 1,
  schema: pushStateSchema,
  initialState: { subscriptions: [], quietHours: null, revision: 0, registration: null },
});

export function findSubscription(state: PushState, lineId: string): Subscription | undefined {
  return state.subscriptions.find((subscription) => subscription.lineId === lineId);
}

export function selectHasSubscriptions(state: PushState): boolean {
  return state.subscriptions.length > 0;
}

/** Whether the gateway has yet to accept an opt-in or opt-out. */
export function selectIsSyncPending({ revision, registration }: PushState): boolean {
  return revision !== (registration?.revision ?? 0);
}

export function addSubscription(subscription: Subscription): void {
  usePushStore.setState((state) => ({
    subscriptions: [...omitLine(state, subscription.lineId), subscription],
    revision: state.revision + 1,
  }));
}

export function removeSubscription(lineId: string): void {
  usePushStore.setState((state) => ({
    subscriptions: omitLine(state, lineId),
    revision: state.revision + 1,
  }));
}

export function advanceSubscription(lineId: string, notBeforeMs: number): void {
  usePushStore.setState(({ subscriptions }) => ({
    subscriptions: subscriptions.map((subscription) =>
      subscription.lineId === lineId ? { ...subscription, notBeforeMs } : subscription,
    ),
  }));
}

export function setQuietHours(quietHours: QuietHours | null): void {
  usePushStore.setState({ quietHours });
}

function omitLine({ subscriptions }: PushState, lineId: string): Subscription[] {
  return subscriptions.filter((subscription) => subscription.lineId !== lineId);
}
