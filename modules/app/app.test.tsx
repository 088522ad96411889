import { screen } from '@testing-library/react-native';

import { TestApp } from '@/dev/testing/TestApp';

test('an unknown link opens the not-found screen', async () => {
  await new TestApp().open('/no/such/page');

  expect(screen.getByText("This link doesn't go anywhere")).toBeOnTheScreen();
});
