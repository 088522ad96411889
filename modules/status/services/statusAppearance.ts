import type { ServiceState } from '@ekimae/contract/status';

import type { IconName } from '@/components/Icon';
import type { Colours } from '@/constants/themes';

export interface StatusAppearance {
  icon: IconName;
  background: string;
  text: string;
}

const STATE_ICONS: Record<ServiceState, IconName> = {
  normal: 'checkmark-circle',
  delayed: 'warning',
  partial: 'alert-circle',
  suspended: 'close-circle',
  unknown: 'information-circle',
};

type SurfaceColours = Pick<Colours, 'success' | 'successSoft' | 'fill' | 'textMuted'>;

/** `surface` holds the colours of the card or board that the status is shown on. */
export function getStatusAppearance(
  state: ServiceState | null,
  isStale: boolean,
  colours: Colours,
  surface: SurfaceColours,
): StatusAppearance {
  const icon = state ? STATE_ICONS[state] : 'help-circle';
  if (state === null || isStale) return { icon, background: surface.fill, text: surface.textMuted };
  if (state === 'normal') return { icon, background: surface.successSoft, text: surface.success };
  if (state === 'suspended' || state === 'partial')
    return { icon, background: colours.critical, text: colours.onCritical };
  return { icon, background: colours.warning, text: colours.onWarning };
}
