import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText variant="heading" role="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.xs } });
