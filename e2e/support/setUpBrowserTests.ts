import type { Phone } from './Phone';
import { PhoneBrowser, type PhoneOptions } from './PhoneBrowser';
import { type RailwayOptions, startTestRailway, type TestRailway } from './TestRailway';

/**
 * Call this at the top of a test file. The file's tests share one browser and one railway, and each
 * `openApp` is a fresh install. An uncaught exception in the app fails the test.
 */
export function setUpBrowserTests(railwayOptions?: RailwayOptions) {
  let browser: PhoneBrowser | undefined;
  let railway: TestRailway | undefined;
  const phones: Phone[] = [];

  beforeAll(async () => {
    browser = await PhoneBrowser.launch();
    railway = await startTestRailway(railwayOptions);
  });

  afterEach(async () => {
    const openedPhones = phones.splice(0);
    await Promise.all(openedPhones.map((phone) => phone.close()));
    expect(openedPhones.flatMap((phone) => phone.pageErrors)).toEqual([]);
  });

  afterAll(() => Promise.all([browser?.close(), railway?.stop()]));

  return async function openApp(options?: PhoneOptions): Promise<Phone> {
    if (!browser || !railway) throw new Error('openApp was called before beforeAll had finished.');
    const phone = await browser.openApp(railway, options);
    phones.push(phone);
    return phone;
  };
}
