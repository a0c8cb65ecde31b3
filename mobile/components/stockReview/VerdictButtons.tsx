import type { Review } from '@sro/domain/stock/schemas';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layouts } from '@/components/ui/layouts';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, sizes, spacing, tones } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { hasKeyboard, useShortcuts } from '@/hooks/useShortcuts';

const usualReasons = ['missing', 'position', 'prices', 'unclear'] as const;

/** The buttons wait this long once shown, so that the second tap of a double tap cannot judge the next report. */
const SETTLE_MS = 300;

interface Props {
  hasRepeatedPhoto: boolean;
  busy: boolean;
  onVerdict: (review: Review) => void;
  onOtherReason: () => void;
}

/** One tap, or one key, for a verdict. */
export function VerdictButtons({ hasRepeatedPhoto, busy, onVerdict, onOtherReason }: Props): ReactElement {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const showsKeys = useIsWide() && hasKeyboard;
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  const disabled = busy || !settled;
  const accept = (): void => onVerdict({ displayStatus: 'compliant' });
  const refusals = (hasRepeatedPhoto ? ([...usualReasons, 'repeated'] as const) : usualReasons).map((name) => {
    const reason = t(`review.reasons.${name}`);
    return { reason, give: () => onVerdict({ displayStatus: 'non_compliant', reason }) };
  });
  const digits = Object.fromEntries(refusals.map(({ give }, index) => [String(index + 1), give]));
  useShortcuts(focused && !disabled ? { ...digits, c: accept, r: onOtherReason } : {}, 'decision');

  return (
    <>
      <Text variant="caption">{t('review.because')}</Text>
      <View style={layouts.wrap}>
        {refusals.map(({ reason, give }, index) => (
          <Touchable
            key={reason}
            aria-label={t('review.refuse', { reason })}
            disabled={disabled}
            onPress={give}
            style={styles.reason}
          >
            <Text variant="label" color={tones.danger.text} align="center">
              {showsKeys ? `${index + 1} · ${reason}` : reason}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={layouts.wrap}>
        <Button
          danger
          variant="outlined"
          label={t('review.other')}
          disabled={disabled}
          onPress={onOtherReason}
          style={layouts.fill}
        />
        <Button
          icon="checkmark"
          color={colors.green}
          label={t('review.states.compliant')}
          disabled={disabled}
          onPress={accept}
          style={layouts.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: {
    flexGrow: 1,
    flexBasis: 130,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: tones.danger.fill,
  },
});
