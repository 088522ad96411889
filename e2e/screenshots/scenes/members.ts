import { randomUUID } from 'node:crypto';

import { setSampleEventsEnabled } from '@/dev/sample/publishEvents';

import { fillField, signIn, submitRegistration } from '../../support/members';
import type { Phone } from '../../support/Phone';
import type { Scene } from '../Scene';

const REGISTER_PATH = '/auth/register';
const COUPON_PATH = '/coupons/small-coffee';

const WITH_EVENTS: Partial<Scene> = {
  railway: {},
  beforeLaunch: (phone) => setSampleEventsEnabled(phone.railway.target, true),
};

const createEmail = () => `rider-${randomUUID().slice(0, 4)}@example.test`;

/** Signs in as the test member, then taps each of `controlNames`. */
function actAsMember(...controlNames: (string | RegExp)[]) {
  return async (phone: Phone) => {
    await signIn(phone);
    for (const name of controlNames) await phone.tap(name);
  };
}

export const scenes: Scene[] = [
  { name: 'events-prompt', path: '/events' },
  { name: 'events-rally', path: '/events', ...WITH_EVENTS, act: actAsMember() },
  { name: 'events-details', path: '/events', ...WITH_EVENTS, act: actAsMember('Hot Spring Trail') },
  { name: 'events-empty', path: '/events', act: actAsMember() },
  { name: 'events-used', path: '/events', act: actAsMember('Used') },
  {
    name: 'events-loading',
    path: '/events',
    async beforeLaunch(phone) {
      await phone.hangRequests('/v1/events');
      await phone.hangRequests('/v1/wallet');
    },
    act: actAsMember(),
  },
  {
    name: 'events-error',
    path: '/events',
    async beforeLaunch(phone) {
      await phone.failRequests('/v1/events');
      await phone.failRequests('/v1/wallet');
    },
    async act(phone) {
      await signIn(phone);
      await phone.getByText('Try again').waitFor();
    },
  },
  {
    name: 'events-offline',
    path: '/events',
    ...WITH_EVENTS,
    async act(phone) {
      await signIn(phone);
      await phone.setOffline(true);
      await phone.advanceTime(6 * 60_000);
    },
  },
  { name: 'coupon-active', path: COUPON_PATH, act: actAsMember() },
  { name: 'coupon-confirm', path: COUPON_PATH, act: actAsMember('Use') },
  {
    name: 'coupon-used',
    path: COUPON_PATH,
    railway: {},
    async act(phone) {
      await actAsMember('Use', 'Use coupon')(phone);
      await phone.getByText('Coupon used').waitFor();
      await phone.advanceTime(12_000);
      await phone.getByText('Used 12 seconds ago').waitFor();
    },
  },
  { name: 'coupon-expired', path: '/coupons/ice-cream', act: actAsMember() },
  {
    name: 'coupon-offline',
    path: COUPON_PATH,
    async act(phone) {
      await signIn(phone);
      await phone.setOffline(true);
    },
  },
  { name: 'coupon-unknown', path: '/coupons/unknown', act: actAsMember() },
  { name: 'auth-register', path: REGISTER_PATH },
  { name: 'auth-register-invalid', path: REGISTER_PATH, act: (phone) => phone.tap('Send code') },
  {
    name: 'auth-register-unreachable',
    path: REGISTER_PATH,
    beforeLaunch: (phone) => phone.failRequests('/v1/registration'),
    act: (phone) => submitRegistration(phone, createEmail()),
  },
  {
    name: 'auth-code-wrong',
    path: REGISTER_PATH,
    async act(phone) {
      await submitRegistration(phone, createEmail());
      await fillField(phone, 'Confirmation code', '123456');
    },
  },
  { name: 'auth-sign-in', path: '/auth/sign-in' },
  { name: 'auth-reset', path: '/auth/reset-password' },
  { name: 'auth-terms', path: '/auth/terms' },
  { name: 'account-member', path: '/account', act: actAsMember() },
  { name: 'account-nickname', path: '/account', act: actAsMember('Nickname') },
  { name: 'account-delete', path: '/account', act: actAsMember('Delete account') },
];
