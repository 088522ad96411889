import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Card } from '@/components/Card';
import { ScrollContent } from '@/components/ScrollContent';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { IconDisc } from './IconDisc';
import type { Guidance } from '../services/bluetoothGuidance';

interface GuidanceSheetProps {
  isVisible: boolean;
  guidance: Guidance;
  action: { label: string; onPress(): void };
  onClose(): void;
}

/** Explains a system setting, and the steps that change it. */
export function GuidanceSheet({ isVisible, guidance, action, onClose }: GuidanceSheetProps) {
  const { colours } = useAppTheme();
  return (
    <BottomSheet isVisible={isVisible} title={guidance.title} onClose={onClose}>
      <ScrollContent>
        <View style={styles.row}>
          <IconDisc icon={guidance.icon} size={56} />
          <AppText style={styles.text}>{guidance.message}</AppText>
        </View>
        {guidance.steps.length > 0 && (
          <Card style={styles.steps}>
            {guidance.steps.map((step, index) => (
              <View key={step} accessible style={styles.row}>
                <AppText variant="title" colour={colours.accentText} isTabular>
                  {index + 1}
                </AppText>
                <AppText weight="medium" style={styles.text}>
                  {step}
                </AppText>
              </View>
            ))}
          </Card>
        )}
        <ActionButton {...action} />
      </ScrollContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
  steps: { gap: SPACING.md },
});
