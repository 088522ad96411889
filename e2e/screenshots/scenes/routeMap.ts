import type { Scene } from '../Scene';

const path = '/route-map';

export const scenes: Scene[] = [
  { name: 'route-map-whole', path },
  {
    name: 'route-map-station',
    path,
    favourites: ['aobadai'],
    // The opening zoom, and then the sharp redraw.
    act: (phone) => phone.page.getByTestId('route-map-overlay').waitFor(),
  },
  { name: 'route-map-list', path, act: (phone) => phone.tap('Stations by line') },
];
