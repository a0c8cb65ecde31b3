import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/constants/theme';
import { i18n } from '@/constants/translations/i18n';

/** Takes the place of a blank page when a screen throws. It lies outside the app's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        title={i18n.t('common.crashed')}
        action={{ label: i18n.t('common.retry'), onPress: () => void retry() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page } });
