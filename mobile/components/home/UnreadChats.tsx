import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { sections } from '@/constants/sections';
import { useBadges } from '@/hooks/useBadges';

export function UnreadChats(): ReactElement {
  const { t } = useTranslation();
  const { chat: count } = useBadges();
  const { icon, color, route } = sections.issues;
  return (
    <Card rows>
      <Row
        icon={icon}
        color={color}
        title={count > 0 ? t('home.unread', { count }) : t('home.noUnread')}
        onPress={() => router.push(route)}
      />
    </Card>
  );
}
