import { formatInstant } from '@ekimae/contract/serviceTime';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createStatus } from '@/dev/testing/railwayFixture';
import { TestApp } from '@/dev/testing/TestApp';

test('acceptance check 4: a delay on a subscribed line gives a push and updates the Home banner', async () => {
  const app = new TestApp();
  await app.open('/', { favourites: ['sakuragaoka'] });
  act(() => router.push('/settings'));
  fireEvent.press(screen.getByRole('switch', { name: 'Disruption alerts for Main Line' }));
  act(() => router.back());
  await app.advanceTime(100);
  const updatedAt = formatInstant(app.serverClock.getNowMs());
  const status = createStatus({ state: 'delayed', cause: 'Signal check', updatedAt });

  await act(() => app.services.pushGateway.fireStatusChange(status));
  await app.advanceTime(100);

  expect(app.services.notifier.shown).toMatchObject([
    { title: 'Main Line: Delayed', body: 'Signal check' },
  ]);
  expect(screen.getByText('Main Line delayed · Signal check')).toBeOnTheScreen();
});
