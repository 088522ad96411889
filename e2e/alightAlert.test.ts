import { boardDownTrain, runTrainTo, setBluetoothStatus } from './support/beacons';
import { setUpBrowserTests } from './support/setUpBrowserTests';

const ALERT_PATH = '/alert?lineId=main&stationId=yunohara';
const openApp = setUpBrowserTests();

test('acceptance check 9: with Bluetooth off, starting an alert shows the guidance and stays idle', async () => {
  const phone = await openApp({ path: ALERT_PATH });
  await setBluetoothStatus(phone, 'poweredOff');

  await phone.tap('Start alert for Yunohara');

  await phone.getByText('Turn on Bluetooth').waitFor();
  const storedJson = await phone.page.evaluate(() => localStorage.getItem('state:alightAlert'));
  expect(JSON.parse(storedJson ?? '{}').state?.alert ?? null).toBeNull();
});

test('acceptance check 10: the approaching notification fires when the feed moves the train past the previous stop', async () => {
  const phone = await openApp({ path: ALERT_PATH });
  const train = await boardDownTrain(phone);
  await phone.getByText(/leaves Kawabe. You can lock your phone/).waitFor();

  await runTrainTo(phone, train, 'kawabe', 'expectedDepartureAt');

  await phone.getByText(/^Yunohara is the next stop/).waitFor();
  const shown = await phone.page.evaluate(() => ekimaeDev.notifier.shown);
  expect(shown.filter(({ title }) => title === 'Approaching Yunohara')).toMatchObject([
    { channel: 'alightAlert' },
  ]);
});
