import Svg, { Path } from 'react-native-svg';

import { ACCESS_ICON_PATHS } from '../services/accessIconPaths';
import type { AccessKind } from '../services/boardingCars';

interface AccessIconProps {
  kind: AccessKind;
  size: number;
  colour: string;
}

/** Decorative, like `Icon`. */
export function AccessIcon({ kind, size, colour }: AccessIconProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={ACCESS_ICON_PATHS[kind]}
        fill="none"
        stroke={colour}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
