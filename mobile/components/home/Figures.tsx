import { dateIn } from '@sro/domain/dates';
import type { OrderCounts } from '@sro/domain/orders/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FigureCard } from '@/components/ui/FigureCard';
import { colors, spacing, tones } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { formatNumber } from '@/utils/format';
import { OtherFigures } from './OtherFigures';

const figures = [
  { name: 'today', icon: 'today-outline', color: colors.orange },
  { name: 'submitted', icon: 'file-tray-outline', color: tones.info.text },
  { name: 'confirmed', icon: 'cube-outline', color: tones.progress.text },
  { name: 'shipping', icon: 'car-outline', color: tones.warning.text },
] as const;

export function Figures({ counts }: { counts: OrderCounts }): ReactElement {
  const { t } = useTranslation();
  const timeZone = useSession().organization?.timeZone ?? 'UTC';

  function openList(name: keyof OrderCounts): void {
    const params = name === 'today' ? { day: dateIn(timeZone, new Date()) } : { status: name };
    router.navigate({ pathname: '/orders', params });
  }

  return (
    <View style={styles.grid}>
      {figures.map(({ name, ...look }) => (
        <FigureCard
          key={name}
          {...look}
          label={t(`home.figures.${name}`)}
          value={formatNumber(counts[name])}
          onPress={() => openList(name)}
        />
      ))}
      <OtherFigures />
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md } });
