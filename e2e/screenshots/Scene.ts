import type { Phone } from '../support/Phone';
import type { PhoneOptions } from '../support/PhoneBrowser';
import type { RailwayOptions } from '../support/TestRailway';

/** One state of one screen. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene extends Pick<
  PhoneOptions,
  'path' | 'favourites' | 'storedState' | 'timeZone' | 'beforeLaunch'
> {
  /** Unique, such as `home-offline`. It names the image files. */
  name: string;
  /**
   * Gives the scene a backend of its own. A scene that changes the backend or its clock needs one
   * (`{}` will do), because the others share theirs.
   */
  railway?: RailwayOptions;
  /** Brings the launched app to the state. */
  act?(phone: Phone): Promise<unknown>;
}
