import type { Timetable } from '@ekimae/contract/timetable';

import type { Phone } from './support/Phone';
import { setUpBrowserTests } from './support/setUpBrowserTests';

const openApp = setUpBrowserTests();

async function fetchUpTimes({ railway }: Phone, stationId: string): Promise<string[]> {
  const { rider } = railway.server;
  const { scheduleId } = (await rider.get('/v1/calendar?from=2027-01-11')).data.days[0];
  const { data } = await rider.get<Timetable>(`/v1/stations/${stationId}/timetables/${scheduleId}`);
  return data.entries.filter((entry) => entry.direction === 'up').map((entry) => entry.time);
}

/** The label of the row that is drawn at the top edge of the list. */
function getTopRowLabel({ page }: Phone): Promise<string | null | undefined> {
  return page.getByTestId('timetable-list').evaluate((list) => {
    const { left, top, width } = list.getBoundingClientRect();
    const element = document.elementFromPoint(left + width / 2, top + 2);
    return element?.closest('[role=button]')?.getAttribute('aria-label');
  });
}

test('acceptance check 6: at 14:07 the first visible row is the first train at or after 14:07', async () => {
  const phone = await openApp({ path: '/', favourites: ['sakuragaoka'] });
  const expectedTime = (await fetchUpTimes(phone, 'sakuragaoka')).find((time) => time >= '14:07');

  await phone.tap('Timetable');
  await phone.waitUntilIdle();

  expect((await getTopRowLabel(phone))?.slice(0, 5)).toBe(expectedTime);
});

test("train positions opens with the rider's station in view", async () => {
  const phone = await openApp({ path: '/positions', favourites: ['yunohara'] });

  const box = await phone.page.getByLabel('Yunohara, favourite').boundingBox();

  expect(box?.y).toBeGreaterThan(100);
  expect(box?.y).toBeLessThan(700);
});

test('a tap on a name on the zoomed route map opens that station', async () => {
  const phone = await openApp({ path: '/route-map', favourites: ['sakuragaoka'] });
  const label = phone.page.getByTestId('route-map-overlay').getByText('Fujimidai');
  const { x, y, width, height } = (await label.boundingBox())!;

  await phone.page.touchscreen.tap(x + width / 2, y + height / 2);

  await phone.page.waitForURL(/\/stations\//);
  expect(phone.page.url()).toContain('/stations/fujimidai');
});
