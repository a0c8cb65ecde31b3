import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { IssueScreen } from '@/components/issues/IssueScreen';

export default function IssueRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <IssueScreen key={id} id={id} />;
}
