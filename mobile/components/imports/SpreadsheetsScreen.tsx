import { fieldsOf, importKinds } from '@sro/domain/imports/importFields';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { DayFields } from '@/components/ui/DayFields';
import { ExportSheet } from '@/components/ui/ExportSheet';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { pickSpreadsheet } from '@/services/pickSpreadsheet';
import { ImportScreen } from './ImportScreen';
import { useImport } from './useImport';

function Tile({
  icon,
  title,
  hint,
  onPress,
}: {
  icon: IconName;
  title: string;
  hint: string;
  onPress?: () => void;
}): ReactElement {
  return (
    <Card onPress={onPress} accessibilityLabel={title} style={styles.tile}>
      <IconDisc icon={onPress ? icon : 'lock-closed-outline'} />
      <Text variant="title">{title}</Text>
      <Text variant="secondary">{hint}</Text>
    </Card>
  );
}

export function SpreadsheetsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const kind = importKinds.find((one) => one === params.kind) ?? 'products';
  const mayImport = useSession().isAdmin || kind === 'products';
  const [exporting, setExporting] = useState(false);
  const [days, setDays] = useState<{ from?: string; to?: string }>({});
  const { attempt, send, close } = useImport(kind);
  const picking = useAction(pickSpreadsheet, { onDone: (file) => void (file && send(file, { dryRun: true })) });
  const pick = (): void => void picking.run(undefined);

  if (attempt) {
    return (
      <ImportScreen
        kind={kind}
        attempt={attempt}
        onSend={(options) => void send(attempt.file, options)}
        onPick={pick}
        onClose={close}
      />
    );
  }
  const names = fieldsOf(kind).map(([, { heading }]) => heading);
  return (
    <Screen
      section="spreadsheets"
      back
      toolbar={
        <Chips
          label={t('imports.kind')}
          options={importKinds.map((value) => ({ value, label: t(`imports.kinds.${value}`) }))}
          value={kind}
          onChange={(chosen) => router.setParams({ kind: chosen })}
        />
      }
    >
      <View style={styles.tiles}>
        <Tile
          icon="cloud-upload-outline"
          title={t('imports.import')}
          hint={t(mayImport ? 'imports.importHint' : 'imports.adminsOnly')}
          onPress={mayImport ? pick : undefined}
        />
        <Tile
          icon="download-outline"
          title={t('imports.export')}
          hint={t('imports.exportHint')}
          onPress={() => setExporting(true)}
        />
      </View>
      <Card title={t('imports.guide')}>
        <Text>{t(`imports.needs.${kind}`)}</Text>
        <Text variant="secondary">{t('imports.known', { names: names.join(', ') })}</Text>
        <Text variant="secondary">{t('imports.otherHeadings')}</Text>
      </Card>
      <ExportSheet
        visible={exporting}
        onClose={() => setExporting(false)}
        title={t(`imports.exportTitles.${kind}`)}
        hint={t(`imports.exportHints.${kind}`)}
        name={kind}
        url={`/exports/${kind}`}
        params={kind === 'ledger' ? days : undefined}
      >
        {kind === 'ledger' && <DayFields {...days} onChange={(from, to) => setDays({ from, to })} />}
      </ExportSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: spacing.sm },
});
