import Ionicons from '@expo/vector-icons/Ionicons';

import { useAppTheme } from '@/hooks/useAppTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decorative: the text or control beside it carries the accessibility label. */
export function Icon({ name, size = 20, colour }: IconProps) {
  const { colours } = useAppTheme();
  return <Ionicons name={name} size={size} color={colour ?? colours.text} aria-hidden />;
}
