import { randomUUID } from 'node:crypto';

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';

import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { FakePushRelay } from '@/dev/fakes/FakePushRelay';

import { sendToDevice } from './delivery';
import { getDevices } from './devices';
import { DEVICE_PAGE_SIZE, relayStatusChange } from './relayStatusChange';
import { STATUS_CHANGES_COLLECTION } from '../status/StatusStore';

const TIME = '2027-01-11T05:07:00Z';
const IOS_TOPIC = 'test.example.ekimae';
let server: DirectBackend;
let relay: FakePushRelay;

beforeEach(async () => {
  relay = await FakePushRelay.start();
  server.clock.freezeAt(Date.parse(TIME));
  server.backend.config.pushRelayUrl = relay.url;
});
afterEach(() => relay.stop());

/** Gives the enclosing `describe` block an empty database. */
function setUpBackend() {
  beforeAll(async () => {
    const config = { pushIosTopic: IOS_TOPIC, pushRelayToken: 'relay-token' };
    server = await startDirectBackend({ time: TIME, config });
  });
  afterAll(() => server.stop());
}

/** Each device's id is its token's value. Resolves with a line id that only they subscribe to. */
async function addSubscribers(tokenValues: string[], fields = {}): Promise<string> {
  const lineId = randomUUID();
  const batch = server.backend.firestore.batch();
  for (const value of tokenValues) {
    batch.set(getDevices(server.backend).doc(value), {
      version: 1,
      token: { platform: value.startsWith('ios') ? 'ios' : 'android', value },
      lineIds: [lineId],
      expiresAt: Timestamp.fromMillis(Date.parse(TIME) + millisecondsInDay),
      ...fields,
    });
  }
  await batch.commit();
  return lineId;
}

async function publishChange(lineId: string) {
  const { statuses, firestore } = server.backend;
  const input = { lineId, lineName: 'Main Line', state: 'delayed', cause: randomUUID() };
  const { status } = await statuses.publish(input);
  const snapshot = await firestore
    .collection(STATUS_CHANGES_COLLECTION)
    .doc(status.messageId)
    .get();
  return { status, change: snapshot.data() };
}

async function publishAndRelay(lineId: string) {
  const { status, change } = await publishChange(lineId);
  await relayStatusChange(server.backend, change);
  return status;
}

const listDeliveredTokens = () => relay.deliveries.map(({ token }) => token).sort();
const readToken = async (id: string) =>
  (await getDevices(server.backend).doc(id).get()).get('token');

describe('relayStatusChange', () => {
  setUpBackend();

  test('posts a data-only notification for each platform', async () => {
    const lineId = await addSubscribers(['ios-1', 'android-1']);

    const status = await publishAndRelay(lineId);

    const data = { body: { type: 'status', status } };
    expect(relay.requests).toEqual([
      {
        authorization: 'Bearer relay-token',
        notifications: [
          {
            platform: 1,
            topic: IOS_TOPIC,
            push_type: 'background',
            content_available: true,
            priority: 'normal',
            expiration: Date.parse(TIME) / 1000 + 3600,
            tokens: ['ios-1'],
            data,
          },
          { platform: 2, priority: 'high', android: { ttl: '3600s' }, tokens: ['android-1'], data },
        ],
      },
    ]);
  });

  test('skips expired devices, devices without a token and other lines', async () => {
    const lineId = await addSubscribers(['active']);
    const lineIds = [lineId];
    await addSubscribers(['expired'], { lineIds, expiresAt: Timestamp.fromDate(new Date(TIME)) });
    await addSubscribers(['tokenless'], { lineIds, token: null });
    await addSubscribers(['other-line']);

    await publishAndRelay(lineId);

    expect(listDeliveredTokens()).toEqual(['active']);
  });

  test('sends nothing when no relay is set', async () => {
    const lineId = await addSubscribers(['android-1']);
    server.backend.config.pushRelayUrl = undefined;

    await publishAndRelay(lineId);

    expect(relay.requests).toEqual([]);
  });

  test('retries a request that the relay failed', async () => {
    const lineId = await addSubscribers(['android-1']);
    relay.getStatusCode = (requestIndex) => (requestIndex === 0 ? 503 : 200);

    await publishAndRelay(lineId);

    expect(listDeliveredTokens()).toEqual(['android-1']);
  });

  test('retries only the Android tokens after a whole FCM request failed', async () => {
    const lineId = await addSubscribers(['android-1', 'ios-1']);
    relay.getFcmError = jest.fn().mockReturnValueOnce('fcm service send message error: timeout');

    await publishAndRelay(lineId);

    expect(listDeliveredTokens()).toEqual(['android-1', 'ios-1']);
  });

  test.each([
    ['ios-1', 'Unregistered'],
    ['ios-1', 'BadDeviceToken'],
    ['android-1', 'Requested entity was not found.'],
  ])('removes the token of %s after the error "%s"', async (deviceId, error) => {
    const lineId = await addSubscribers([deviceId]);
    relay.getTokenError = () => error;

    await publishAndRelay(lineId);

    expect(await readToken(deviceId)).toBeNull();
  });

  test('keeps a token that fails for another reason, after three attempts', async () => {
    const lineId = await addSubscribers(['ios-1']);
    relay.getTokenError = () => 'ServiceUnavailable';

    await publishAndRelay(lineId);

    expect(relay.requests).toHaveLength(3);
    expect(await readToken('ios-1')).toMatchObject({ value: 'ios-1' });
  });

  test('keeps a token that replaced the invalid one during the request', async () => {
    const lineId = await addSubscribers(['ios-1']);
    const token = { platform: 'ios', value: 'renewed' };
    relay.getTokenError = () => 'Unregistered';
    relay.getStatusCode = async () => {
      await getDevices(server.backend).doc('ios-1').update({ token });
      return 200;
    };

    await publishAndRelay(lineId);

    expect(await readToken('ios-1')).toEqual(token);
  });

  test('riders read a change while the relay has not answered', async () => {
    const lineId = await addSubscribers(['android-1']);
    let servedStatuses;
    relay.getStatusCode = async () => {
      servedStatuses = (await server.rider.get('/v1/status')).data.statuses;
      return 200;
    };

    const status = await publishAndRelay(lineId);

    expect(servedStatuses).toContainEqual(status);
  });

  test('drops a change that a later one has replaced', async () => {
    const lineId = await addSubscribers(['android-1']);
    const { change } = await publishChange(lineId);
    server.clock.advanceBy(1_000);
    await publishChange(lineId);

    await relayStatusChange(server.backend, change);

    expect(relay.requests).toEqual([]);
  });

  test('drops a change that is over an hour old', async () => {
    const { change } = await publishChange(await addSubscribers(['android-1']));
    server.clock.advanceBy(millisecondsInHour + 1_000);

    await relayStatusChange(server.backend, change);

    expect(relay.requests).toEqual([]);
  });
});

describe('sendToDevice', () => {
  setUpBackend();
  const message = { type: 'alightAlert', payload: { tripId: 'trip-1' } };

  test('sends the message to that device alone', async () => {
    await addSubscribers(['android-1', 'android-2']);

    await sendToDevice(server.backend, 'android-2', message);

    expect(relay.deliveries).toEqual([{ token: 'android-2', message }]);
  });

  test('sends nothing for an unknown device', async () => {
    await sendToDevice(server.backend, 'unknown', message);

    expect(relay.requests).toEqual([]);
  });
});

describe('with 10,000 subscribers', () => {
  setUpBackend();
  const tokenValues = Array.from(
    { length: 10_000 },
    (_, index) => `${index % 3 === 0 ? 'ios' : 'android'}-${index}`,
  ).sort();
  let lineId: string;

  beforeAll(async () => {
    lineId = await addSubscribers(tokenValues.slice(0, 5_000));
    await addSubscribers(tokenValues.slice(5_000), { lineIds: [lineId] });
  });

  test('reaches each device once, in one request per page', async () => {
    await publishAndRelay(lineId);

    expect(listDeliveredTokens()).toEqual(tokenValues);
    expect(relay.requests).toHaveLength(tokenValues.length / DEVICE_PAGE_SIZE);
  });

  test('resumes after a relay outage without repeating a page', async () => {
    const { change } = await publishChange(lineId);
    relay.getStatusCode = (requestIndex) => (requestIndex < 2 ? 200 : 502);
    await expect(relayStatusChange(server.backend, change)).rejects.toThrow('answered 502');
    relay.getStatusCode = () => 200;

    await relayStatusChange(server.backend, change);

    expect(listDeliveredTokens()).toEqual(tokenValues);
  });
});
