import { limits } from '@sro/domain/limits';
import { thumbnailUrl } from '@sro/domain/uploads/schemas';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Picture } from '@/components/ui/Picture';
import { colors, radius, spacing } from '@/constants/theme';
import type { PhotoPicker } from '@/hooks/usePhotoPicker';

const TILE = 96;

export interface PhotoFieldProps extends FieldProps {
  /** The photos' addresses at the server. */
  value: string[];
  onChange: (urls: string[]) => void;
  max?: number;
  /** Lets a form hold its save back until the photos are in. */
  onBusyChange?: (busy: boolean) => void;
}

interface Props extends Omit<PhotoFieldProps, 'onChange'> {
  picker: PhotoPicker;
  onRemove: (url: string) => void;
  isPrivate?: boolean;
  /** Takes the place of the buttons that add photos. */
  obstacle?: ReactNode;
}

/** What every photo field shows: the photos so far, and the two ways to add one. */
export function PhotoTiles({
  value,
  picker,
  onRemove,
  isPrivate,
  obstacle,
  max = limits.photosPerRecord,
  onBusyChange,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const { busy } = picker;
  const room = max - value.length;
  useEffect(() => onBusyChange?.(busy), [busy, onBusyChange]);

  return (
    <Field {...field}>
      <View style={styles.stack}>
        {(value.length > 0 || busy) && (
          <View style={styles.row}>
            {value.map((url, index) => (
              <View key={url}>
                <Picture
                  url={thumbnailUrl(url)}
                  isPrivate={isPrivate}
                  size={TILE}
                  label={t('photos.photo', { number: index + 1 })}
                />
                <View style={styles.remove}>
                  <View style={styles.disc} />
                  <IconButton
                    icon="close-circle"
                    color={colors.danger}
                    label={t('photos.remove', { number: index + 1 })}
                    onPress={() => onRemove(url)}
                  />
                </View>
              </View>
            ))}
            {busy && (
              <ActivityIndicator aria-label={t('photos.uploading')} color={colors.grey} style={styles.pending} />
            )}
          </View>
        )}
        {picker.isCameraDenied && (
          <Notice tone="warning" message={t('photos.cameraDenied')}>
            {Platform.OS !== 'web' && (
              <Button variant="outlined" label={t('photos.openSettings')} onPress={() => void Linking.openSettings()} />
            )}
          </Notice>
        )}
        {obstacle}
        {room > 0 && !obstacle && (
          <View style={styles.row}>
            {(['camera', 'gallery'] as const).map((source) => (
              <Button
                key={source}
                variant="outlined"
                icon={source === 'camera' ? 'camera-outline' : 'images-outline'}
                label={t(source === 'camera' ? 'photos.take' : 'photos.choose')}
                disabled={busy}
                onPress={() => picker.add(source, room)}
                style={styles.source}
              />
            ))}
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: { flexGrow: 1 },
  remove: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
  disc: { position: 'absolute', inset: spacing.sm + 2, borderRadius: radius.round, backgroundColor: colors.card },
  pending: { width: TILE, height: TILE, borderRadius: radius.control, backgroundColor: colors.divider },
});
