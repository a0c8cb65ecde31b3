import type { LinkStatus } from '@sro/domain/links/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';

const statusTones: Record<LinkStatus, Tone> = { pending: 'info', active: 'success', ended: 'neutral' };

export function LinkStatusPill({ status }: { status: LinkStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`links.status.${status}`)} tone={statusTones[status]} />;
}
