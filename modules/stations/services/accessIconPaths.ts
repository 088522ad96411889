import type { AccessKind } from './boardingCars';

/** Stroked SVG paths in a 24 by 24 box. Ionicons has no lift, escalator or stairs. */
export const ACCESS_ICON_PATHS: Record<AccessKind, string> = {
  lift: 'M12 3.5 17 10H7ZM12 20.5 7 14H17Z',
  escalator: 'M3.5 19.5H8L16.5 9H20.5M8.5 9.5V13M8.5 5.4V5.6',
  stairs: 'M4 19H9.3V14.3H14.6V9.6H19.9V5',
};
