import { topics } from '@sro/domain/notifications/schemas';
import { useTranslation } from 'react-i18next';
import { sections, type SectionName } from '@/constants/sections';
import { topicScreens } from '@/constants/topicScreens';
import { useBadges } from '@/hooks/useBadges';

/** Gives a section's count, and its name with the count for a screen reader. Menu has the counts of what is inside it. */
export function useSectionBadges(): (name: SectionName) => { count: number; label: string } {
  const { t } = useTranslation();
  const badges = useBadges();
  return (name) => {
    const count = topics.reduce((sum, topic) => {
      const { section } = topicScreens[topic];
      const belongs = section === name || (name === 'menu' && sections[section].place !== 'tab');
      return belongs ? sum + badges[topic] : sum;
    }, 0);
    const label = t(`sections.${name}`);
    return { count, label: count > 0 ? t('notifications.badged', { name: label, count }) : label };
  };
}
