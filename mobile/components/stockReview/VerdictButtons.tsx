import type { Review } from '@sro/domain/stock/schemas';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layouts } from '@/components/ui/layouts';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, sizes, spacing, tones } from '@/constants/theme';
import { useShortcuts } from '@/hooks/useShortcuts';

const usualReasons = ['missing', 'position', 'prices', 'unclear'] as const;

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
  const accept = (): void => onVerdict({ displayStatus: 'compliant' });
  const refusals = (hasRepeatedPhoto ? ([...usualReasons, 'repeated'] as const) : usualReasons).map((name) => {
    const reason = t(`review.reasons.${name}`);
    return { reason, give: () => onVerdict({ displayStatus: 'non_compliant', reason }) };
  });
  const digits = Object.fromEntries(refusals.map(({ give }, index) => [String(index + 1), give]));
  useShortcuts(focused ? { ...digits, c: accept, r: onOtherReason } : {}, 'decision');

  return (
    <>
      <Text variant="caption">{t('review.because')}</Text>
      <View style={layouts.wrap}>
        {refusals.map(({ reason, give }) => (
          <Touchable
            key={reason}
            aria-label={t('review.refuse', { reason })}
            disabled={busy}
            onPress={give}
            style={styles.reason}
          >
            <Text variant="label" color={tones.danger.text} align="center">
              {reason}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={layouts.wrap}>
        <Button
          danger
          variant="outlined"
          label={t('review.other')}
          disabled={busy}
          onPress={onOtherReason}
          style={layouts.fill}
        />
        <Button
          icon="checkmark"
          color={colors.green}
          label={t('review.states.compliant')}
          disabled={busy}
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
