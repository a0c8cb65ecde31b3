import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing, tones } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useIsReachable } from '@/hooks/useIsReachable';
import { isReachable } from '@/services/reachability';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectWaitingCount } from '@/store/outbox/outboxSlice';
import { sendEverything } from '@/store/outbox/sendOutbox';
import { toast } from '@/utils/toast';

/** Under every screen's band: red with no connection, amber while work is unsent. */
export function ConnectionBars(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reachable = useIsReachable();
  const waiting = useAppSelector(selectWaitingCount);
  const refused = useAppSelector((state) => state.outbox.length) - waiting;
  const { run, busy } = useAction<void, unknown>(() => dispatch(sendEverything()), {
    onDone: () => isReachable() || toast.info(t('outbox.stillOffline')),
  });
  const { text: ink, fill } = tones[refused > 0 ? 'danger' : 'warning'];
  const label =
    refused > 0 ? t('outbox.refusedCount', { count: refused }) : t('outbox.waitingCount', { count: waiting });

  return (
    <>
      {!reachable && (
        <View role="status" style={[styles.bar, styles.offline]}>
          <Icon name="cloud-offline-outline" color={colors.onAccent} />
          <Text variant="label" color={colors.onAccent} style={styles.words}>
            {t('outbox.offline')}
          </Text>
        </View>
      )}
      {waiting + refused > 0 && (
        <View style={[styles.bar, { backgroundColor: fill }]}>
          <Touchable aria-label={label} onPress={() => router.navigate('/outbox')} style={styles.link}>
            <Icon name={refused > 0 ? 'alert-circle-outline' : 'time-outline'} color={ink} />
            <Text variant="label" color={ink} style={styles.words}>
              {label}
            </Text>
            <Icon name="chevron-forward" size={16} color={ink} />
          </Touchable>
          {waiting > 0 && (
            <Button variant="text" color={ink} label={t('outbox.sendNow')} busy={busy} onPress={() => void run()} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  offline: { backgroundColor: colors.danger, paddingVertical: spacing.sm },
  link: { flex: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flexShrink: 1 },
});
