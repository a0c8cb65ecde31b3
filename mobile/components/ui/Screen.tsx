import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBars } from '@/components/outbox/ConnectionBars';
import { sections, type SectionName } from '@/constants/sections';
import { colors, readable, spacing } from '@/constants/theme';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { AccentContext } from './accent';
import { Header, type HeaderProps } from './Header';

interface Props extends Partial<HeaderProps> {
  /** Gives the colour of the band and of the controls inside, and the title unless one is given. */
  section: SectionName;
  children: ReactNode;
  /** Stays in view under the band: a search box, chips. */
  toolbar?: ReactNode;
  /** Stays in view at the bottom, above the keyboard: the main action. */
  footer?: ReactNode;
  /** The footer gives way to the keyboard, on a screen that a small phone would otherwise have no room left for. */
  footerYields?: boolean;
  /** False for a List, which scrolls and pads itself. */
  scroll?: boolean;
  onRefresh?: () => unknown;
}

export function Screen({
  section,
  title,
  children,
  toolbar,
  footer,
  footerYields = false,
  scroll = true,
  onRefresh,
  ...header
}: Props): ReactElement {
  const { t } = useTranslation();
  const { bottom, left, right } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const width = !header.wide && readable;
  const isTyping = useIsKeyboardOpen();
  // The tab bar and the keyboard already keep clear of the home bar.
  const clearance = header.back && !isTyping ? bottom : 0;

  return (
    <AccentContext value={sections[section].color}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <Header {...header} title={title ?? t(`sections.${section}`)} />
        <ConnectionBars />
        <View style={[styles.fill, { paddingLeft: left, paddingRight: right, paddingBottom: footer ? 0 : clearance }]}>
          {toolbar ? <View style={[styles.toolbar, width]}>{toolbar}</View> : null}
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              tabIndex={0}
              contentContainerStyle={[styles.content, width]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, width]}>{children}</View>
          )}
        </View>
        {footer ? (
          <View style={[styles.footer, { paddingBottom: clearance }, footerYields && isTyping && styles.hidden]}>
            <View style={[styles.footerContent, width]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
  content: { padding: spacing.lg, paddingBottom: spacing.xl, gap: spacing.md },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  hidden: { display: 'none' },
  footerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
