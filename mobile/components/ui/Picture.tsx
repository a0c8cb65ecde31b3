import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius } from '@/constants/theme';
import { absoluteUrl } from '@/services/serverAddress';
import { Icon, type IconName } from './Icon';
import { PrivateImage } from './PrivateImage';

interface Props {
  /** As the API gives it. Without one, or when it cannot be loaded, the icon shows. */
  url: string | null | undefined;
  /** The side of a square. Leave it out to size the picture with `style`. */
  size?: number;
  /** Leave it out when text beside the picture says the same. */
  label?: string;
  icon?: IconName;
  fit?: 'cover' | 'contain';
  /** For shelf, survey and chat photos, which need the bearer token or are still held on the device. */
  isPrivate?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Picture({
  url,
  size,
  label = '',
  icon = 'image-outline',
  fit = 'cover',
  isPrivate,
  style,
}: Props): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string>();
  const image = { alt: label, accessibilityLabel: label, contentFit: fit, style: StyleSheet.absoluteFill };
  return (
    <View style={[styles.frame, size !== undefined && { width: size, height: size }, style]}>
      {(!url || url === failedUrl) && <Icon name={icon} size={size ? size * 0.45 : 48} color={colors.outline} />}
      {url && isPrivate ? <PrivateImage key={url} url={url} {...image} /> : null}
      {url && !isPrivate ? (
        <Image
          source={absoluteUrl(url)}
          recyclingKey={url}
          onError={() => setFailedUrl(url)}
          onLoad={() => setFailedUrl(undefined)}
          {...image}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.divider,
  },
});
