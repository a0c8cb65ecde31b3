import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgramCard } from '@/components/programs/ProgramCard';
import { programPhase } from '@/components/programs/programPhase';
import { useAllProgramsQuery } from '@/services/api/programs';
import { Latest } from './Latest';

export function ActivePrograms({ supplierIds }: { supplierIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const query = useAllProgramsQuery({ status: 'active' });
  const running = query.currentData?.filter(
    (program) => programPhase(program) === 'running' && supplierIds.includes(program.supplierId),
  );
  return (
    <Latest
      title={t('home.activePrograms')}
      query={query}
      items={running ?? []}
      renderItem={(program) => <ProgramCard program={program} onPress={() => router.push(`/program/${program.id}`)} />}
      onSeeAll={() => router.push('/programs')}
    />
  );
}
