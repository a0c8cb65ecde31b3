import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { useAllProgramsQuery } from '@/services/api/programs';
import { ProgramCard } from './ProgramCard';
import { byPhase } from './programPhase';

export function ProgramsScreen(): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const query = useAllProgramsQuery({});
  const add =
    side === 'supplier' ? { label: t('programs.add'), onPress: () => router.push('/program-editor') } : undefined;
  return (
    <Screen section="programs" back scroll={false} actions={add && [{ icon: 'add', ...add }]}>
      <List
        query={query}
        items={byPhase(query.data ?? [])}
        renderItem={(program) => (
          <ProgramCard program={program} onPress={() => router.push(`/program/${program.id}`)} />
        )}
        empty={{
          icon: 'gift-outline',
          title: t('programs.empty'),
          message: t(`programs.emptyHint.${side}`),
          action: add && { ...add, label: t('programs.addFirst') },
        }}
      />
    </Screen>
  );
}
