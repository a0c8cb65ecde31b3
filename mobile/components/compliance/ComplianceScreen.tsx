import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderPill } from '@/components/ui/HeaderPill';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { sections } from '@/constants/sections';
import { useAllProgramsQuery } from '@/services/api/programs';
import { formatDate } from '@/utils/format';
import { ProgramCompliance } from './ProgramCompliance';

/** Opens on the program in the route, or else the newest active one. */
export function ComplianceScreen(): ReactElement {
  const { t } = useTranslation();
  const { programId } = useLocalSearchParams<{ programId?: string }>();
  const [isChoosing, setChoosing] = useState(false);
  const query = useAllProgramsQuery({});
  const programs = query.data?.filter(({ type, status }) => type === 'display' && status !== 'draft') ?? [];
  const program =
    programs.find(({ id }) => id === programId) ?? programs.find(({ status }) => status === 'active') ?? programs[0];
  const page = { section: 'stock', title: t('review.compliance.title'), back: true } as const;

  if (!program) {
    const action = { label: t('review.compliance.toPrograms'), onPress: () => router.push(sections.programs.route) };
    return (
      <Screen {...page}>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="ribbon-outline"
              title={t('review.compliance.noPrograms')}
              message={t('review.compliance.noProgramsHint')}
              action={action}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  const picker = (
    <>
      <HeaderPill
        icon="ribbon-outline"
        label={program.title}
        accessibilityLabel={t('review.compliance.chosen', { title: program.title })}
        onPress={() => setChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        title={t('review.compliance.choose')}
        options={programs.map(({ id, title, start, end }) => ({
          value: id,
          label: title,
          subtitle: t('analytics.span', { from: formatDate(start), to: formatDate(end) }),
        }))}
        value={program.id}
        onChange={(id) => router.setParams({ programId: id })}
        onClose={() => setChoosing(false)}
      />
    </>
  );
  return <ProgramCompliance key={program.id} {...page} headerContent={picker} programId={program.id} />;
}
