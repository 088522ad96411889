import { StyleSheet } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  colour?: string;
}

export function IconButton({ icon, label, onPress, colour }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={24} colour={colour} />
    </Touchable>
  );
}

export function HeaderButton(props: Omit<IconButtonProps, 'colour'>) {
  const { colours } = useAppTheme();
  return <IconButton {...props} colour={colours.onHeader} />;
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
