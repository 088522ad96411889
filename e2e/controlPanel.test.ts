import type { Phone } from './support/Phone';
import { setUpBrowserTests } from './support/setUpBrowserTests';

const openApp = setUpBrowserTests();

async function tapControl({ page }: Phone, rowName: string | RegExp, name: string): Promise<void> {
  await page.getByRole('group', { name: rowName }).getByRole('button', { name, exact: true }).tap();
}

test("setting a line's status in the panel changes the banner on Home", async () => {
  const phone = await openApp({ favourites: ['sakuragaoka'], isPanelVisible: true });
  await phone.tap('Open dev panel');

  await tapControl(phone, 'Main Line: status', 'delayed');

  expect(await phone.getByText(/Signal check/).innerText()).toMatch(/delayed/i);
});

test('going offline and advancing the clock in the panel ages the board', async () => {
  const phone = await openApp({ path: '/stations/sakuragaoka/board', isPanelVisible: true });
  await phone.tap('Open dev panel');

  await tapControl(phone, 'Offline', 'On');
  await tapControl(phone, /Asia\/Tokyo/, '+6 min');

  expect(await phone.getByText(/6 min ago/).innerText()).toContain('14:07');
});
