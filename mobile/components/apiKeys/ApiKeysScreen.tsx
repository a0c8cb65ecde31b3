import type { ApiKey } from '@sro/domain/apiKeys/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useApiKeysInfiniteQuery, useRevokeApiKeyMutation } from '@/services/api/apiKeys';
import { itemsOf } from '@/services/api/pagedList';
import { ApiKeyCard } from './ApiKeyCard';
import { NewKeySheet } from './NewKeySheet';

export function ApiKeysScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'backOffice.keys' });
  // A key's use is not a change, so no socket tells of it.
  const query = useApiKeysInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const [adding, setAdding] = useState(false);
  const [doomed, setDoomed] = useState<ApiKey>();
  const spare = (): void => setDoomed(undefined);
  const [revokeApiKey] = useRevokeApiKeyMutation();
  const revoke = useAction(revokeApiKey, { success: t('revoked'), onDone: spare });
  const add = { icon: 'add', label: t('add'), onPress: () => setAdding(true) } as const;

  return (
    <Screen section="backOffice" title={t('title')} back scroll={false} actions={[add]}>
      <List
        query={query}
        items={itemsOf(query.data)}
        renderItem={(key) => <ApiKeyCard apiKey={key} onRevoke={() => setDoomed(key)} />}
        empty={{ icon: 'key-outline', title: t('empty'), message: t('emptyHint'), action: add }}
      />
      {adding && <NewKeySheet onClose={() => setAdding(false)} />}
      {doomed && (
        <Dialog
          visible
          danger
          title={t('revokeTitle', { name: doomed.name })}
          message={t('revokeMessage')}
          confirmLabel={t('revoke')}
          busy={revoke.busy}
          onConfirm={() => revoke.run(doomed.id)}
          onClose={spare}
        />
      )}
    </Screen>
  );
}
