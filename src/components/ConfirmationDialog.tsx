import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeFont } from '../hooks/useHasLargeFont';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface ConfirmationDialogProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmationDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmationDialogProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const hasLargeFont = useHasLargeFont();
  const buttonStyle = !hasLargeFont && styles.rowButton;

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onCancel}
    >
      <View style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
          <View role="alertdialog" aria-label={title} onAccessibilityEscape={onCancel} style={styles.dialog}>
            <IconDisc icon={icon} color={isDestructive ? colors.error : colors.accentLight} size={80} />
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            <AppText color={colors.textSecondary} isCentered>
              {message}
            </AppText>
            {children}
            <View style={[styles.buttons, !hasLargeFont && styles.buttonRow]}>
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onCancel}
                style={buttonStyle}
              />
              <Button
                variant={isDestructive ? 'destructive' : 'primary'}
                label={confirmLabel}
                onPress={onConfirm}
                style={buttonStyle}
              />
            </View>
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  buttons: { gap: spacing.md, marginTop: spacing.sm },
  buttonRow: { flexDirection: 'row' },
  rowButton: { flex: 1, paddingHorizontal: spacing.sm },
});
