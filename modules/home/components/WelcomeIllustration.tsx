import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';

/** A departure board above a stretch of line. */
export function WelcomeIllustration() {
  const { colours, board, scheme } = useAppTheme();
  const boardColour = scheme === 'dark' ? colours.raised : board.background;
  const stopProps = { cy: 92, fill: colours.card, strokeWidth: 5 };
  return (
    <Svg width={240} height={112} viewBox="0 0 240 112" aria-hidden>
      <Rect x={58} y={2} width={124} height={52} rx={12} fill={boardColour} />
      <Path d="M109 53h22l-11 12z" fill={boardColour} />
      <Path d="M76 20h22M76 37h22" stroke={board.highlight} strokeWidth={7} strokeLinecap="round" />
      <Path d="M115 20h49M115 37h32" stroke={board.text} strokeWidth={7} strokeLinecap="round" />
      <Path d="M4 92h232" stroke={colours.success} strokeWidth={8} strokeLinecap="round" />
      <Circle cx={26} r={9.5} stroke={colours.success} {...stopProps} />
      <Circle cx={120} r={14} stroke={colours.accent} {...stopProps} />
      <Circle cx={214} r={9.5} stroke={colours.success} {...stopProps} />
    </Svg>
  );
}
