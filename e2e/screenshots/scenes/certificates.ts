import type { Scene } from '../Scene';

const path = '/certificates';

export const scenes: Scene[] = [
  { name: 'certificate', path },
  { name: 'certificate-none', path: `${path}?date=2027-01-09` },
  { name: 'certificate-calendar', path, act: (phone) => phone.tap('Choose a date') },
  { name: 'certificate-offline', path, act: (phone) => phone.setOffline(true) },
  {
    name: 'certificate-loading',
    path,
    beforeLaunch: (phone) => phone.hangRequests('/v1/certificates'),
  },
  {
    name: 'certificate-error',
    path,
    beforeLaunch: (phone) => phone.failRequests('/v1/certificates'),
    act: (phone) => phone.getByText('Try again').waitFor(),
  },
];
