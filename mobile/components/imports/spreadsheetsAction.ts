import type { ImportKind } from '@sro/domain/imports/importFields';
import { router } from 'expo-router';
import type { IconName } from '@/components/ui/Icon';
import { sections } from '@/constants/sections';
import { i18n } from '@/constants/translations/i18n';

/** The header action that leads from a list to its import and export. */
export function spreadsheetsAction(kind: ImportKind): { icon: IconName; label: string; onPress: () => void } {
  const { icon, route } = sections.spreadsheets;
  return { icon, label: i18n.t('imports.open'), onPress: () => router.push({ pathname: route, params: { kind } }) };
}
