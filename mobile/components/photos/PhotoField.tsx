import { limits } from '@sro/domain/limits';
import { thumbnailUrl, type UploadPurpose } from '@sro/domain/uploads/schemas';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Picture } from '@/components/ui/Picture';
import { colors, radius, spacing } from '@/constants/theme';
import { usePhotoUploads } from '@/hooks/usePhotoUploads';

const TILE = 96;

interface Props extends FieldProps {
  purpose: UploadPurpose;
  /** The addresses of the uploaded photos. */
  value: string[];
  onChange: (urls: string[]) => void;
  max?: number;
  /** Lets a form hold its save back until the photos are in. */
  onBusyChange?: (busy: boolean) => void;
}

export function PhotoField({
  purpose,
  value,
  onChange,
  max = limits.photosPerRecord,
  onBusyChange,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const uploads = usePhotoUploads(purpose, (urls) => onChange([...value, ...urls]));
  const { busy, unsentCount } = uploads;
  const room = max - value.length;
  useEffect(() => onBusyChange?.(busy), [busy, onBusyChange]);

  return (
    <Field {...field}>
      <View style={styles.stack}>
        {(value.length > 0 || busy) && (
          <View style={styles.row}>
            {value.map((url, index) => (
              <View key={url}>
                <Picture url={thumbnailUrl(url)} size={TILE} label={t('photos.photo', { number: index + 1 })} />
                <View style={styles.remove}>
                  <IconButton
                    icon="close-circle"
                    color={colors.danger}
                    label={t('photos.remove', { number: index + 1 })}
                    onPress={() => onChange(value.filter((other) => other !== url))}
                  />
                </View>
              </View>
            ))}
            {busy && (
              <ActivityIndicator aria-label={t('photos.uploading')} color={colors.grey} style={styles.pending} />
            )}
          </View>
        )}
        {uploads.isCameraDenied && (
          <Notice tone="warning" message={t('photos.cameraDenied')}>
            {Platform.OS !== 'web' && (
              <Button variant="outlined" label={t('photos.openSettings')} onPress={() => void Linking.openSettings()} />
            )}
          </Notice>
        )}
        {unsentCount > 0 && !busy && (
          <Notice tone="warning" message={t('photos.unsent', { count: unsentCount })}>
            <View style={styles.row}>
              <Button label={t('common.retry')} onPress={uploads.retry} />
              <Button variant="outlined" label={t('common.discard')} onPress={uploads.discard} />
            </View>
          </Notice>
        )}
        {room > 0 && unsentCount === 0 && (
          <View style={styles.row}>
            {(['camera', 'gallery'] as const).map((source) => (
              <Button
                key={source}
                variant="outlined"
                icon={source === 'camera' ? 'camera-outline' : 'images-outline'}
                label={t(source === 'camera' ? 'photos.take' : 'photos.choose')}
                disabled={busy}
                onPress={() => uploads.add(source, room)}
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
  remove: { position: 'absolute', top: 0, right: 0, borderRadius: radius.round, backgroundColor: colors.card },
  pending: { width: TILE, height: TILE, borderRadius: radius.control, backgroundColor: colors.divider },
});
