import type { Line } from '@ekimae/contract/network';

import { LineBadge } from '@/components/LineBadge';
import { SwitchRow } from '@/components/SwitchRow';

import { useLineSubscription } from '../hooks/useLineSubscription';

interface LinePushSwitchProps {
  line: Line;
  /** Shows the line's badge and name, for a place that does not already name the line. */
  isLineNamed?: boolean;
}

export function LinePushSwitch({ line, isLineNamed }: LinePushSwitchProps) {
  const { isSubscribed, setSubscribed } = useLineSubscription(line);
  const switchProps = {
    isOn: isSubscribed,
    onChange: setSubscribed,
    accessibilityLabel: `Disruption alerts for ${line.name}`,
  };
  if (isLineNamed) {
    return <SwitchRow {...switchProps} title={line.name} leading={<LineBadge line={line} />} />;
  }
  const icon = isSubscribed ? 'notifications' : 'notifications-outline';
  return <SwitchRow {...switchProps} title="Disruption alerts" icon={icon} />;
}
