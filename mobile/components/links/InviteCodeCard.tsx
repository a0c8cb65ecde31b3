import type { Link } from '@sro/domain/links/schemas';
import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ShareButtons } from '@/components/sharing/ShareButtons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors, radius, spacing, tint } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useRenewCodeMutation } from '@/services/api/links';
import { formatDate } from '@/utils/format';

/** For a link that waits for its outlet, or that has ended and can be revived. */
export function InviteCodeCard({ link }: { link: Link }): ReactElement {
  const { t } = useTranslation();
  const [renewCode] = useRenewCodeMutation();
  const { run, busy } = useAction(renewCode, { success: t('links.code.renewed') });
  const { inviteCode: code, inviteExpiresAt: expiresAt } = link;
  const renewal = { label: t('links.code.renew'), icon: 'refresh', busy, onPress: () => run(link.id) } as const;

  if (!code || !expiresAt || isPast(expiresAt)) {
    return (
      <Card title={t('links.code.title')}>
        <Text variant="secondary">{t(link.status === 'ended' ? 'links.code.revive' : 'links.code.expired')}</Text>
        <Button {...renewal} />
      </Card>
    );
  }

  const date = formatDate(expiresAt);
  return (
    <Card title={t('links.code.title')}>
      <Text
        variant="header"
        align="center"
        selectable
        maxFontSizeMultiplier={1}
        testID="invite-code"
        style={styles.code}
      >
        {code}
      </Text>
      <Text variant="secondary">{t('links.code.hint', { name: link.outlet?.name ?? link.name ?? '', date })}</Text>
      <ShareButtons value={code} message={t('links.code.message', { supplier: link.supplier.name, code, date })} />
      <Button variant="text" {...renewal} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingVertical: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: tint(colors.primary),
    letterSpacing: 2,
  },
});
