import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { privateSource } from '@/services/photos/privateSource';
import { useIsReachable } from '@/hooks/useIsReachable';
import { Icon } from './Icon';

interface Attempt {
  source: ImageSource;
  isLast: boolean;
  hasFailed?: boolean;
}

/** An image that needs the bearer token. It tries once more with a new token, and again when the connection returns. */
export function PrivateImage({ url, ...image }: { url: string } & ImageProps): ReactElement | null {
  const { t } = useTranslation();
  const reachable = useIsReachable();
  const [attempt, setAttempt] = useState<Attempt>();
  const [needsSource, setNeedsSource] = useState(true);
  const [wasReachable, setWasReachable] = useState(reachable);
  if (wasReachable !== reachable) {
    setWasReachable(reachable);
    if (reachable && attempt?.hasFailed) setNeedsSource(true);
  }

  useEffect(() => {
    if (!needsSource) return;
    void privateSource(url).then((source) => {
      setAttempt({ source, isLast: false });
      setNeedsSource(false);
    });
  }, [url, needsSource]);

  if (!attempt) return null;
  if (attempt.hasFailed) {
    return (
      <View role="img" aria-label={t('photos.failed')}>
        <Icon name="cloud-offline-outline" size={28} color={colors.outline} />
      </View>
    );
  }

  async function retry({ source, isLast }: Attempt): Promise<void> {
    setAttempt(
      isLast ? { source, isLast, hasFailed: true } : { source: await privateSource(url, source), isLast: true },
    );
  }

  return <Image {...image} key={String(attempt.isLast)} source={attempt.source} onError={() => void retry(attempt)} />;
}
