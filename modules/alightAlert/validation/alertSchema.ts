import { beaconTrainSchema, journeyProgressSchema } from '@ekimae/contract/alerts';
import { tripSchema } from '@ekimae/contract/live';
import { instantSchema } from '@ekimae/contract/primitives';
import { z } from 'zod';

/** An unbroken run of advertisements from one train. */
const contactSchema = z.object({ firstHeardAtMs: z.number(), lastHeardAtMs: z.number() });

const wrongTrainSchema = z.object({
  vehicleId: z.string(),
  tripId: z.string(),
  reason: z.enum(['headingAway', 'notStopping', 'cancelled']),
});
export type WrongTrain = z.infer<typeof wrongTrainSchema>;

const journeySchema = z.object({
  /** The latest full trip, for display. A remote message updates only `progress`. */
  trip: tripSchema,
  destinationStopIndex: z.number(),
  progress: journeyProgressSchema,
});
export type Journey = z.infer<typeof journeySchema>;

const failureSchema = z.enum([
  'timeout',
  'bluetoothOff',
  'scanBlocked',
  'trainCancelled',
  'endsEarly',
  'stopSkipped',
]);
export type AlertFailure = z.infer<typeof failureSchema>;

/** With no alert stored, the state is `idle`. */
const alightAlertSchema = z.object({
  id: z.string(),
  lineId: z.string(),
  destinationStationId: z.string(),
  /** Stored so that a background task can word a notification without the network data. */
  destinationName: z.string(),
  state: z.enum(['waiting', 'onBoard', 'approaching', 'done', 'cancelled', 'failed']),
  startedAt: instantSchema,
  lastBeaconAt: instantSchema.nullable(),
  /** The last beacon-to-trip mapping, kept while waiting so that boarding needs no connection. */
  trains: z.array(beaconTrainSchema).nullable(),
  contactsByVehicleId: z.record(z.string(), contactSchema),
  /** When the app went to the background while waiting, where it cannot hear beacons. */
  suspendedAtMs: z.number().nullable(),
  wrongTrains: z.array(wrongTrainSchema),
  journey: journeySchema.nullable(),
  /** The position that warned the rider: the first one reported after the previous stop. */
  warning: z.enum(['finalLeg', 'atDestination', 'pastDestination']).nullable(),
  failure: failureSchema.nullable(),
});
export type AlightAlert = z.infer<typeof alightAlertSchema>;

export const storedAlertSchema = z.object({
  alert: alightAlertSchema.nullable().catch(null),
  /** For each notification id that the system has accepted, when it is due, by the server's clock. */
  dueTimesById: z.record(z.string(), z.number()).catch({}),
  /** The alert that the server has been asked to send messages about. */
  watchedAlertId: z.string().nullable().catch(null),
  /** Android does not tell the app whether the rider then allowed exact alarms. */
  hasOpenedExactAlarmSetting: z.boolean().catch(false),
});
export type StoredAlert = z.infer<typeof storedAlertSchema>;
export type NotificationDueTimes = StoredAlert['dueTimesById'];
