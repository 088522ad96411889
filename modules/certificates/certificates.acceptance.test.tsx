import { fireEvent, screen, within } from '@testing-library/react-native';

import { FakeResponse } from '@/dev/testing/FakeRiderApi';
import { TEST_DATE, TEST_TIME } from '@/dev/testing/railwayFixture';
import { TestApp } from '@/dev/testing/TestApp';

const IMAGE_URL = '/v1/certificates/main/2027-01-08/morning';
const RESPONSE = {
  date: TEST_DATE,
  timeBands: ['07:00-10:00', '10:00-16:00'],
  openBands: [{ date: TEST_DATE, timeBand: '10:00-16:00' }],
  certificates: [
    {
      lineId: 'main',
      date: '2027-01-08',
      timeBand: '07:00-10:00',
      delayMin: 20,
      issuedAt: TEST_TIME,
      imageUrl: IMAGE_URL,
    },
  ],
};

async function openCertificates(query = '') {
  const app = new TestApp();
  app.server.on('GET', '/v1/certificates', () => RESPONSE);
  app.server.on('GET', IMAGE_URL, () => new ArrayBuffer(8));
  await app.open(`/certificates${query}`);
  return app;
}

async function pressControl(app, name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await app.advanceTime(100);
}

const getCalendarDay = (name) =>
  within(screen.getByLabelText('Calendar')).getByRole('radio', { name });

test('acceptance check 8: a date 40 days ago cannot be chosen', async () => {
  const app = await openCertificates();
  await pressControl(app, 'Choose a date');

  fireEvent.press(getCalendarDay('Wednesday 2 December'));

  expect(getCalendarDay('Wednesday 2 December')).toBeDisabled();
  expect(getCalendarDay('Monday 11 January')).toBeChecked();
});

test('a date 35 days ago can be chosen, and has "No certificate issued"', async () => {
  const app = await openCertificates();

  await pressControl(app, 'Monday 7 December', 'radio');

  expect(screen.getByRole('heading', { name: 'No certificate issued' })).toBeOnTheScreen();
});

test('a link to a date 40 days ago says that it is not available', async () => {
  await openCertificates('?lineId=main&date=2026-12-02');

  expect(screen.getByText("That certificate isn't available")).toBeOnTheScreen();
});

test('only a band whose deadline has not passed is "Not yet issued"', async () => {
  await openCertificates();

  expect(screen.getAllByText(/issued$/).map((text) => text.props.children)).toEqual([
    'No certificate issued',
    'Not yet issued',
  ]);
});

test('a marked day shows its certificate', async () => {
  const app = await openCertificates();

  await pressControl(app, 'Friday 8 January, certificate issued', 'radio');

  expect(screen.getByText('Up to 20 min')).toBeOnTheScreen();
});

test.each([
  ['Save', 'savedImages'],
  ['Share', 'sharedImages'],
])('%s passes the image to the phone', async (label, listName) => {
  const app = await openCertificates('?lineId=main&date=2027-01-08');

  await pressControl(app, label);

  expect(app.services.imageExporter[listName]).toEqual([
    { fileName: 'delay-certificate-2027-01-08-0700-1000.png', byteCount: 8 },
  ]);
});

test('a refused photo permission offers the system settings', async () => {
  const app = await openCertificates('?lineId=main&date=2027-01-08');
  app.services.imageExporter.isPermissionGranted = false;

  await pressControl(app, 'Save');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('saving a withdrawn certificate says that it is no longer available', async () => {
  const app = await openCertificates('?lineId=main&date=2027-01-08');
  app.server.on('GET', IMAGE_URL, () => new FakeResponse(404, new ArrayBuffer(8)));

  await pressControl(app, 'Save');

  expect(screen.getByText('This certificate is no longer available.')).toBeOnTheScreen();
});
