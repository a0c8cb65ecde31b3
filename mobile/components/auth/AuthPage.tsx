import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AccentContext } from '@/components/ui/accent';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { colors, radius, shadows, sizes, spacing } from '@/constants/theme';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  color?: string;
  children: ReactNode;
}

/** A full-colour page with one centred card, for the steps before a person reaches the tabs. */
export function AuthPage({ icon, title, subtitle, color = colors.primary, children }: Props): ReactElement {
  return (
    <AccentContext value={color}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: color }]}>
        <SafeAreaView style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
            <View style={styles.card}>
              <View style={styles.heading}>
                <IconDisc icon={icon} size={64} />
                <Text variant="total" align="center" role="heading" aria-level={1}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="secondary" align="center">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {children}
            </View>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: {
    width: '100%',
    maxWidth: sizes.dialog,
    padding: spacing.xl,
    gap: spacing.md,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  heading: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
});
