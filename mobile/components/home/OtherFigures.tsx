import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '@/components/ui/FigureCard';
import { sections } from '@/constants/sections';
import { useHomeCountsQuery } from '@/services/api/home';
import { useIssueCountsQuery } from '@/services/api/issues';
import { formatNumber } from '@/utils/format';

/** What waits for a supplier besides orders. A figure that has not loaded still opens its list. */
export function OtherFigures(): ReactElement[] {
  const { t } = useTranslation();
  const { data: counts } = useHomeCountsQuery();
  const { data: issues } = useIssueCountsQuery();
  const figures = [
    { section: 'programs', count: counts?.pendingRegistrations, route: '/registrations' },
    { section: 'stock', count: counts?.recentStockReports, route: '/recent-reports' },
    { section: 'issues', count: issues?.open, route: '/issues?status=open' },
  ] as const;

  return figures.map(({ section, count, route }) => (
    <FigureCard
      key={section}
      icon={sections[section].icon}
      color={sections[section].color}
      label={t(`home.figures.${section}`)}
      value={count === undefined ? '—' : formatNumber(count)}
      onPress={() => router.push(route)}
    />
  ));
}
