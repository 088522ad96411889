import type { IconName } from '@ekimae/contract/events';

const BEACON_UUID = '5d2f7c1e-93b4-4a68-8c07-e1a94b36d5f2';

const POINTS: [id: string, name: string, icon: IconName, hint: string][] = [
  ['shiomi', 'Shiomi', 'boat', 'Beside the harbour exit'],
  ['wakaba', 'Wakaba', 'leaf', 'In the waiting room'],
  ['kawabe', 'Kawabe', 'fish', 'By the central ticket gates'],
  ['yunohara', 'Yunohara', 'water', 'At the foot bath outside the station'],
  ['takamine', 'Takamine', 'snow', 'At the tourist information desk'],
  ['minato-central', 'Minato Central', 'business', 'Under the clock in the concourse'],
  ['sakuragaoka', 'Sakuragaoka', 'flower', 'At the park exit'],
  ['aobadai', 'Aobadai', 'bicycle', 'By the cycle hire stand'],
];

/** Their beacon values are fixed, so that the control panel can put them in range. */
export const SAMPLE_STAMP_POINTS = POINTS.map(([id, name, icon, hint], index) => ({
  id,
  name,
  icon,
  hint,
  beacon: { uuid: BEACON_UUID, major: 48_211, minor: 30_001 + index },
}));

export const SAMPLE_RALLY = {
  id: 'hot-spring-trail',
  stampPointIds: ['shiomi', 'wakaba', 'kawabe', 'yunohara', 'takamine'],
};
