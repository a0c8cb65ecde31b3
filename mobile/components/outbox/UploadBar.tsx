import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar } from '@/components/ui/Bar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';

/** How far these photos have got, while one of them is on its way. */
export function UploadBar({ urls }: { urls: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const upload = useAppSelector((state) => state.uploadProgress);
  const index = upload ? urls.indexOf(upload.url) : -1;
  if (!upload || index < 0) return null;
  const label = t('outbox.uploading', { number: index + 1, total: urls.length });
  const percent = Math.round((100 * (index + upload.share)) / urls.length);

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <Text variant="secondary">{label}</Text>
      <Bar share={percent / 100} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: spacing.xs } });
