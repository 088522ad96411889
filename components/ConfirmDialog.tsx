import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  return (
    <Overlay isVisible={isVisible} onClose={onCancel} style={styles.overlay}>
      <Card isFlush role="alertdialog" style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <AppText variant="title" role="heading" isCentred>
            {title}
          </AppText>
          <AppText isMuted isCentred>
            {message}
          </AppText>
          {children}
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
            style={styles.confirm}
          />
          <ActionButton label={cancelLabel} variant="outline" onPress={onCancel} />
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: SPACING.xl },
  dialog: { width: '100%', maxWidth: 360, flexShrink: 1, marginBottom: SPACING.xxl },
  content: { padding: SPACING.xl, gap: SPACING.md },
  confirm: { marginTop: SPACING.sm },
});
