import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Fields, if the question needs any. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** How a dialog looks. Screens use `Dialog`, which also guards what is typed. */
export function DialogPanel({
  visible,
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  onConfirm,
  onClose,
}: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  if (!visible) return null;

  return (
    <Overlay label={title} position="center" onClose={onClose} style={styles.dialog}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text variant="figure" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? <Text color={colors.grey}>{message}</Text> : null}
        {children}
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          variant="outlined"
          color={colors.grey}
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
          style={styles.button}
        />
        <Button label={confirmLabel} danger={danger} busy={busy} onPress={onConfirm} style={styles.button} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: sizes.dialog, borderRadius: radius.dialog },
  content: { padding: spacing.xl, gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, padding: spacing.xl, paddingTop: 0 },
  button: { flexGrow: 1 },
});
