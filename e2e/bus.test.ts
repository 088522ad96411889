import { setUpBrowserTests } from './support/setUpBrowserTests';

const openApp = setUpBrowserTests();

test('acceptance check 7: a station without a forecourt lists the stops within 600 m by distance', async () => {
  const phone = await openApp({ path: '/', favourites: ['wakaba'] });

  await phone.tap('Bus');

  await phone.getByText('Stops nearby').waitFor();
  const stopHeadings = phone.page.getByRole('heading', { name: /min walk$/ });
  const labels = await stopHeadings.evaluateAll((headings) => headings.map((h) => h.ariaLabel));
  // The sample's fourth stop, Water Works, is about 690 m away.
  expect(labels).toEqual([
    'Wakaba Crossing, 140 m · 2 min walk',
    'Post Office, About 320 m · 4 min walk',
    'Primary School, About 460 m · 6 min walk',
  ]);
});

test("a favourite's floor map shows offline without having been opened", async () => {
  const phone = await openApp({ path: '/', favourites: ['wakaba'] });
  await phone.waitUntilIdle();
  await phone.setOffline(true);

  await phone.tap('Layout');

  const floorMap = phone.page.getByAltText('Map of 1F Concourse');
  const getWidth = (image: HTMLImageElement) => image.decode().then(() => image.naturalWidth);
  expect(await floorMap.evaluate(getWidth)).toBe(1080);
});
