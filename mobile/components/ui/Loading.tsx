import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useAccent } from './accent';

export function Loading(): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  return <ActivityIndicator size="large" color={accent} aria-label={t('common.loading')} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
