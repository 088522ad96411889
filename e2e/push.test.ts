import { FakePushRelay } from '@/dev/fakes/FakePushRelay';
import { setLineStatus } from '@/dev/sample/publishSample';
import { createPushTriggers } from '@/functions/src/push/triggers';
import { STATUS_CHANGES_COLLECTION } from '@/functions/src/status/StatusStore';

import type { Phone } from './support/Phone';
import { setUpBrowserTests } from './support/setUpBrowserTests';

const openApp = setUpBrowserTests();

async function openSubscribedHome(): Promise<Phone> {
  const phone = await openApp({ path: '/', favourites: ['sakuragaoka'] });
  await phone.tap('Settings');
  await phone.tap('Disruption alerts for Main Line');
  await phone.tap('Back');
  await phone.waitUntilIdle();
  return phone;
}

const listShownNotifications = (phone: Phone) =>
  phone.page.evaluate(() => ekimaeDev.notifier.shown);

test('acceptance check 4: with the real adapter, a delay gives a push and updates the Home banner', async () => {
  const phone = await openSubscribedHome();

  await setLineStatus(phone.railway.target, 'main', 'delayed', 'Signal check');
  await phone.refresh();

  await phone.getByText('Main Line delayed · Signal check').waitFor();
  await phone.getByText('Main Line: Delayed').waitFor();
  expect(await listShownNotifications(phone)).toMatchObject([{ body: 'Signal check' }]);
});

describe('with a relay', () => {
  let relay: FakePushRelay;
  beforeAll(async () => {
    relay = await FakePushRelay.start();
  });
  afterAll(() => relay.stop());

  test('the message for a registered phone notifies it once, before any refresh', async () => {
    const phone = await openSubscribedHome();
    const { target, server } = phone.railway;
    server.backend.config.pushRelayUrl = relay.url;
    const { data } = await setLineStatus(target, 'main', 'suspended', 'High winds');
    const changes = server.backend.firestore.collection(STATUS_CHANGES_COLLECTION);
    const change = await changes.doc(data.status.messageId).get();

    await createPushTriggers(() => server.backend).relayStatusChange.run({ data: change });
    await phone.page.evaluate(
      (payload) => ekimaeDev.remoteMessaging.deliverPayload(payload),
      relay.deliveries[0].message,
    );

    await phone.getByText('Main Line suspended · High winds').waitFor();
    await phone.refresh();
    expect(await listShownNotifications(phone)).toMatchObject([{ body: 'High winds' }]);
  });
});
