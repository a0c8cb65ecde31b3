import { topics } from '@sro/domain/notifications/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { sections } from '@/constants/sections';
import { topicScreens } from '@/constants/topicScreens';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { topicSwitched } from '@/store/notificationSettings';

export function NotificationSwitches(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.notificationSettings);
  return (
    <Group title={t('notifications.title')}>
      <Card rows>
        {topics.map((topic) => (
          <SwitchRow
            key={topic}
            icon={sections[topicScreens[topic].section].icon}
            title={t(`notifications.topics.${topic}`)}
            value={settings[topic]}
            onChange={(isOn) => dispatch(topicSwitched({ topic, isOn }))}
          />
        ))}
      </Card>
      <Text variant="secondary">{t('notifications.hint')}</Text>
    </Group>
  );
}
