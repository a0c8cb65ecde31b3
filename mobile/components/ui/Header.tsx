import { router, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, readable, sizes, spacing } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useAccent } from './accent';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** True goes back, or Home when the screen was opened from a link. A function takes over. */
  back?: boolean | (() => void);
  actions?: readonly { icon: IconName; label: string; onPress: () => void }[];
  /** After the actions, for a button that brings its own sheet. */
  moreActions?: ReactNode;
  /** More for the band, under the title, such as a HeaderPill. */
  headerContent?: ReactNode;
  /** Lifts the readable width, for a list beside its detail. */
  wide?: boolean;
}

/** Of an average letter in the large title, which gives way to the small one where it would not fit. */
const LETTER_WIDTH = 16;
const MOST_ENLARGED = 1.4;

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A screen that goes back a step of its own does so for Android's back button too. */
function StepBack({ onBack }: { onBack: () => void }): null {
  useBackButton(onBack, useIsFocused());
  return null;
}

export function Header({
  title,
  subtitle,
  back,
  actions,
  moreActions,
  headerContent,
  wide,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const accent = useAccent();
  const { width, fontScale } = useWindowDimensions();
  const buttons = (actions?.length ?? 0) + (moreActions ? 1 : 0);
  const room = width - 2 * spacing.lg - buttons * (sizes.touch + spacing.md);
  const isCrowded = title.length * LETTER_WIDTH * Math.min(fontScale, MOST_ENLARGED) > room;
  return (
    <View style={{ backgroundColor: accent, paddingTop: top }}>
      {typeof back === 'function' && <StepBack onBack={back} />}
      <View style={[styles.band, !wide && readable]}>
        <View style={styles.line}>
          {back && (
            <IconButton
              variant="header"
              icon="arrow-back"
              label={t('common.back')}
              onPress={back === true ? goBack : back}
            />
          )}
          <View style={styles.words}>
            <Text
              variant={back || isCrowded ? 'figure' : 'header'}
              color={colors.onAccent}
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MOST_ENLARGED}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="secondary" color={colors.onAccent} numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions?.map((action) => (
            <IconButton key={action.label} variant="header" {...action} />
          ))}
          {moreActions}
        </View>
        {headerContent}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { padding: spacing.lg, gap: spacing.sm },
  line: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});
