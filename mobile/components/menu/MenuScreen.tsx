import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSectionBadges } from '@/components/notifications/useSectionBadges';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { sections, sectionsAt } from '@/constants/sections';
import { useSession } from '@/hooks/useSession';
import { SignOutRow } from './SignOutRow';

export function MenuScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, organization, side, isAdmin } = useSession();
  const badgeOf = useSectionBadges();

  return (
    <Screen section="menu">
      {user && (
        <Card rows>
          <Row
            title={user.name}
            subtitle={organization?.name}
            left={<Avatar name={user.name} size={56} />}
            accessibilityLabel={t('menu.profile', { name: user.name })}
            onPress={() => router.push(sections.settings.route)}
          />
        </Card>
      )}
      {(['business', 'account'] as const).map((place) => (
        <Group key={place} title={t(`menu.${place}`)}>
          <Card rows>
            {sectionsAt(place, side, isAdmin).map((name) => (
              <Row
                key={name}
                title={t(`sections.${name}`)}
                icon={sections[name].icon}
                color={sections[name].color}
                count={badgeOf(name).count}
                accessibilityLabel={badgeOf(name).label}
                onPress={() => router.push(sections[name].route)}
              />
            ))}
            {place === 'account' && <SignOutRow />}
          </Card>
        </Group>
      ))}
    </Screen>
  );
}
