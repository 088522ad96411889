import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { useAppTheme } from '@/hooks/useAppTheme';

export function IconDisc({ icon, size = 44 }: { icon: IconName; size?: number }) {
  const { colours } = useAppTheme();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.disc, shape, { backgroundColor: colours.accentSoft }]}>
      <Icon name={icon} size={size / 2} colour={colours.accentText} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
