import type { UploadPurpose } from '@sro/domain/uploads/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { usePhotoUploads } from '@/hooks/usePhotoUploads';
import { PhotoTiles, type PhotoFieldProps } from './PhotoTiles';

interface Props extends PhotoFieldProps {
  purpose: UploadPurpose;
  isPrivate?: boolean;
}

/** Uploads each photo as it is picked, for a form that needs a connection. */
export function PhotoField({ purpose, onChange, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const uploads = usePhotoUploads(purpose, (urls) => onChange([...field.value, ...urls]));
  const unsent = uploads.unsentCount > 0 && !uploads.busy && (
    <Notice tone="warning" message={t('photos.unsent', { count: uploads.unsentCount })}>
      <View style={styles.row}>
        <Button label={t('common.retry')} onPress={uploads.retry} />
        <Button variant="outlined" label={t('common.discard')} onPress={uploads.discard} />
      </View>
    </Notice>
  );
  const remove = (url: string): void => onChange(field.value.filter((other) => other !== url));
  return <PhotoTiles {...field} picker={uploads} onRemove={remove} obstacle={unsent} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
