import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { PANEL_COLOURS } from './panelColours';

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A label above its controls, which wrap. */
export function PanelRow({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

export function PanelText({ children }: PropsWithChildren) {
  return (
    <Text selectable style={styles.text}>
      {children}
    </Text>
  );
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function PanelButton({ label, isSelected = false, onPress }: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selectedButton,
        pressed && styles.pressedButton,
      ]}
    >
      <Text style={[styles.text, isSelected && styles.selectedText]}>{label}</Text>
    </Pressable>
  );
}

interface PanelChoiceProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A row of buttons, of which the one for `value` is selected. */
export function PanelChoice<Value>({ label, options, value, onChange }: PanelChoiceProps<Value>) {
  return (
    <PanelRow label={label}>
      {options.map((option) => (
        <PanelButton
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PanelRow>
  );
}

export const ON_OFF_OPTIONS = [
  { label: 'On', value: true },
  { label: 'Off', value: false },
];

const styles = StyleSheet.create({
  section: { gap: 12 },
  title: { color: PANEL_COLOURS.text, fontSize: 17, fontWeight: '700' },
  row: { gap: 6 },
  label: { color: PANEL_COLOURS.mutedText, fontSize: 13 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  text: { color: PANEL_COLOURS.text, fontSize: 14, flexShrink: 1 },
  button: {
    minHeight: 44,
    minWidth: 44,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PANEL_COLOURS.control,
  },
  selectedButton: { backgroundColor: PANEL_COLOURS.selected },
  selectedText: { color: PANEL_COLOURS.onSelected, fontWeight: '600' },
  pressedButton: { opacity: 0.7 },
});
