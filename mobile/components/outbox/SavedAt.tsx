import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { isNetworkError } from '@/services/api/ApiError';
import { LastUpdated } from './LastUpdated';

/** Says how old a query's data is, once it could not be refreshed. */
export function SavedAt({ query }: { query?: { error?: unknown; fulfilledTimeStamp?: number } }): ReactElement | null {
  if (!query?.fulfilledTimeStamp || !isNetworkError(query.error)) return null;
  return (
    <View style={styles.line}>
      <LastUpdated at={query.fulfilledTimeStamp} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'center', paddingTop: spacing.sm } });
