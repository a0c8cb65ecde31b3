import type { ProgramRegistration } from '@sro/domain/programs/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';

const statusTones = { pending: 'info', approved: 'success', rejected: 'danger' } as const;

export function RegistrationPill({ status }: Pick<ProgramRegistration, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`programs.registration.${status}`)} tone={statusTones[status]} />;
}
