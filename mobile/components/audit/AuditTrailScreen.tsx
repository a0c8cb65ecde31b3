import { auditedKinds, type AuditEntry } from '@sro/domain/audit/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { changeLabel } from '@/components/backOffice/changeLabel';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAuditTrailInfiniteQuery } from '@/services/api/auditTrail';
import { itemsOf } from '@/services/api/pagedList';
import { formatDateTime } from '@/utils/format';
import { editLine } from './editLine';

const icons = { person: 'person-outline', key: 'key-outline', outlet: 'storefront-outline' } as const;

export function AuditTrailScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<AuditEntry['kind'] | ''>('');
  const [only, setOnly] = useState<AuditEntry['by']>(null);
  const query = useAuditTrailInfiniteQuery(
    { kind: kind || undefined, byId: only?.id },
    { refetchOnMountOrArgChange: true },
  );
  const kinds = auditedKinds.map((value) => ({ value, label: t(`backOffice.kinds.${value}`) }));

  function whoIs(by: AuditEntry['by']): string {
    if (!by) return t('backOffice.audit.nobody');
    return t(`backOffice.audit.by.${by.kind}`, { name: by.name || t('backOffice.audit.unnamed') });
  }

  function whatIs(entry: AuditEntry): string {
    const { label, status } = entry;
    if (label && status) return t('backOffice.audit.orderStatus', { label, status: t(`orders.status.${status}`) });
    return label ? t('backOffice.audit.change', { change: changeLabel(entry), label }) : changeLabel(entry);
  }

  function entryRow(entry: AuditEntry): ReactElement {
    const { by, at, changes } = entry;
    const who = whoIs(by);
    return (
      <View>
        <Row
          icon={by ? icons[by.kind] : 'server-outline'}
          title={whatIs(entry)}
          subtitle={`${who}\n${formatDateTime(at)}`}
          right={
            by &&
            !only && (
              <IconButton
                icon="funnel-outline"
                label={t('backOffice.audit.showOnly', { who })}
                onPress={() => setOnly(by)}
              />
            )
          }
        />
        {changes.length > 0 && (
          <View style={styles.edits}>
            {changes.map((change) => (
              <Text key={change.field} variant="secondary" numberOfLines={3}>
                {editLine(change)}
              </Text>
            ))}
          </View>
        )}
      </View>
    );
  }

  const toolbar = (
    <>
      <SelectField
        label={t('backOffice.audit.kind')}
        options={[{ value: '' as const, label: t('common.all') }, ...kinds]}
        value={kind}
        onChange={setKind}
      />
      {only && (
        <Notice message={t('backOffice.audit.onlyBy', { who: whoIs(only) })}>
          <Button variant="outlined" label={t('backOffice.audit.everyone')} onPress={() => setOnly(null)} />
        </Notice>
      )}
    </>
  );
  return (
    <Screen section="backOffice" title={t('backOffice.audit.title')} back scroll={false} toolbar={toolbar}>
      <List
        variant="rows"
        query={query}
        items={itemsOf(query.currentData)}
        renderItem={entryRow}
        filtered={Boolean(kind || only)}
        onClearFilters={() => {
          setKind('');
          setOnly(null);
        }}
        empty={{ icon: 'time-outline', title: t('backOffice.audit.empty') }}
      />
    </Screen>
  );
}

/** Where a row's words begin, beside its disc. */
const TEXT_INSET = spacing.lg + 40 + spacing.md;

const styles = StyleSheet.create({
  edits: { gap: spacing.xs, paddingLeft: TEXT_INSET, paddingRight: spacing.lg, paddingBottom: spacing.md },
});
