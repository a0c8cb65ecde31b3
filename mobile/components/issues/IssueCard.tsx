import type { Issue } from '@sro/domain/issues/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { otherPartyName } from '@/components/orders/otherPartyName';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { formatDateTime } from '@/utils/format';

export function IssueCard({ issue }: { issue: Issue }): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const { status, unreadCount, preview, orderNumber } = issue;
  const party = otherPartyName(issue, side);

  return (
    <Card onPress={() => router.push(`/issue/${issue.id}`)}>
      <View>
        <Text variant="title" numberOfLines={2}>
          {issue.subject}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {orderNumber ? `${party} · ${t('orders.numbered', { number: orderNumber })}` : party}
        </Text>
      </View>
      <Text variant={unreadCount > 0 ? 'label' : 'secondary'} color={colors.text} numberOfLines={2}>
        {preview === null ? t('issues.noMessages') : preview || t('issues.photo')}
      </Text>
      <View style={styles.line}>
        <Pill label={t(`issues.status.${status}`)} tone={status === 'open' ? 'progress' : 'neutral'} />
        {unreadCount > 0 && <Pill label={t('issues.unread', { count: unreadCount })} tone="danger" />}
        <Text variant="caption" align="right" style={styles.time}>
          {formatDateTime(issue.activeAt)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  time: { flexGrow: 1 },
});
