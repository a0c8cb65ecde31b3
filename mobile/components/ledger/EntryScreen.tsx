import type { Link } from '@sro/domain/links/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { LeaveWhenSaved } from '@/components/ui/LeaveWhenSaved';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { usePostEntryMutation } from '@/services/api/ledger';
import { useLinkQuery } from '@/services/api/links';
import { newId } from '@/utils/newId';
import { EntryFields } from './EntryFields';
import { blankEntry, entryForm } from './entryForm';

export function EntryScreen(): ReactElement {
  const { t } = useTranslation();
  const { linkId } = useLocalSearchParams<{ linkId: string }>();
  const query = useLinkQuery(linkId);
  if (query.currentData) return <EntryEditor link={query.currentData} />;
  return (
    <Screen section="ledger" title={t('ledger.form.title')} back>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function EntryEditor({ link: { id: linkId, name, supplier } }: { link: Link }): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const [isPosted, setPosted] = useState(false);
  const form = useZodForm(entryForm(linkId, supplier.currency), blankEntry);
  const [postEntry] = usePostEntryMutation();
  const { run, busy } = useAction(postEntry, { form, success: t('ledger.posted'), onDone: () => setPosted(true) });
  const post = form.handleSubmit((entry) => run({ ...entry, id }));

  return (
    <Screen
      section="ledger"
      title={t('ledger.form.title')}
      subtitle={name ?? undefined}
      back
      footer={<Button label={t('ledger.form.post')} busy={busy} onPress={() => void post()} />}
    >
      <EntryFields control={form.control} linkId={linkId} currency={supplier.currency} />
      <Text variant="secondary">{t('ledger.form.final')}</Text>
      <LeaveWhenSaved isDirty={form.formState.isDirty} isSaved={isPosted} to={`/balance/${linkId}`} />
    </Screen>
  );
}
