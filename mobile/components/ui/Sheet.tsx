import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useTypingGuard } from './useTypingGuard';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** False gives a sheet of full height, for a List of its own. */
  scroll?: boolean;
  padded?: boolean;
  /** For a form that is lost with the sheet: once it has been typed in, closing asks first. */
  dropsText?: boolean;
}

/** Rises from the bottom of a phone, and sits in the middle of a wide screen. */
export function Sheet({
  visible,
  title,
  onClose,
  children,
  footer,
  scroll = true,
  padded = true,
  dropsText = false,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const { close, guard } = useTypingGuard(visible && dropsText, onClose);
  if (!visible) return null;

  return (
    <Overlay
      label={title}
      position={wide ? 'center' : 'bottom'}
      onClose={close}
      style={[styles.sheet, wide && styles.floating, !scroll && styles.fill, { paddingBottom: bottom }]}
    >
      <View style={styles.header}>
        <Text variant="figure" role="heading" aria-level={2} numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={close} />
      </View>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padded ? styles.padded : styles.flush}>
          {guard(children)}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{guard(children)}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { maxWidth: sizes.readable, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  floating: { maxWidth: 560, borderRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  padded: { padding: spacing.lg, gap: spacing.lg },
  flush: { paddingBottom: spacing.lg },
  footer: { padding: spacing.lg, gap: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
});
