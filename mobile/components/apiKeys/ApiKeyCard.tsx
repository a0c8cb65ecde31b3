import type { ApiKey } from '@sro/domain/apiKeys/schemas';
import { areas } from '@sro/domain/apiKeys/scopes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatDate, formatDateTime } from '@/utils/format';

export function ApiKeyCard({ apiKey, onRevoke }: { apiKey: ApiKey; onRevoke: () => void }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'backOffice.keys' });
  const { name, scopes, ending, createdAt, lastUsedAt } = apiKey;
  const rights = (['read', 'write'] as const).flatMap((right) => {
    const names = areas.filter((area) => scopes.includes(`${area}:${right}`)).map((area) => t(`areas.${area}`));
    return names.length > 0 ? [t(right, { areas: names.join(', ') })] : [];
  });

  return (
    <Card>
      <View style={styles.line}>
        <IconDisc icon="key-outline" />
        <View style={styles.words}>
          <Text variant="strong">{name}</Text>
          <Text variant="secondary">{t('made', { ending, date: formatDate(createdAt) })}</Text>
        </View>
      </View>
      <Text>{scopes.includes('*') ? t('full') : rights.join('\n')}</Text>
      <Divider />
      <View style={styles.line}>
        <Text variant="secondary" style={styles.words}>
          {lastUsedAt ? t('lastUsed', { time: formatDateTime(lastUsedAt) }) : t('neverUsed')}
        </Text>
        <Button
          variant="text"
          danger
          label={t('revoke')}
          accessibilityLabel={t('revokeNamed', { name })}
          onPress={onRevoke}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  words: { flex: 1 },
});
