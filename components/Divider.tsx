import { View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

export function Divider({ colour }: { colour?: string }) {
  const { colours } = useAppTheme();
  return <View style={{ height: 1, backgroundColor: colour ?? colours.border }} />;
}
