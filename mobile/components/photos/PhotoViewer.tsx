import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { colors, radius, spacing } from '@/constants/theme';
import { useModalLayer } from '@/hooks/useModalLayer';
import { useZoom } from './useZoom';
import { MOST_SCALE } from './zoom';

const STEP = 1.6;

interface Props {
  urls: string[];
  /** The index of the photo to start at. */
  first?: number;
  onClose: () => void;
}

/** Private photos over the whole screen. Buttons do all that the gestures do, for a mouse or a screen reader. */
export function PhotoViewer(props: Props): ReactElement {
  return (
    <Portal>
      <Layer {...props} />
    </Portal>
  );
}

function Layer({ urls, first = 0, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const panel = useModalLayer(onClose);
  const [index, setIndex] = useState(first);
  const { zoom, zoomBy, reset, gestures } = useZoom();
  const position = t('photos.position', { number: index + 1, total: urls.length });
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];

  function turn(step: number): void {
    setIndex(index + step);
    reset();
  }

  return (
    <View
      ref={panel}
      role="dialog"
      aria-modal
      aria-label={position}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.viewer, { paddingTop: top, paddingBottom: bottom }]}
    >
      <View {...gestures} style={[StyleSheet.absoluteFill, noBrowserGestures]}>
        <Picture isPrivate url={urls[index]} label={position} fit="contain" style={[styles.photo, { transform }]} />
      </View>
      <View style={styles.bar}>
        <Text variant="strong" color={colors.onAccent} style={styles.position}>
          {position}
        </Text>
        <IconButton variant="header" icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <View style={[styles.bar, styles.tools]}>
        {urls.length > 1 && (
          <IconButton
            variant="header"
            icon="chevron-back"
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
        )}
        <IconButton
          variant="header"
          icon="remove"
          label={t('photos.zoomOut')}
          onPress={() => zoomBy(1 / STEP)}
          disabled={zoom.scale === 1}
        />
        <IconButton
          variant="header"
          icon="add"
          label={t('photos.zoomIn')}
          onPress={() => zoomBy(STEP)}
          disabled={zoom.scale === MOST_SCALE}
        />
        {urls.length > 1 && (
          <IconButton
            variant="header"
            icon="chevron-forward"
            label={t('photos.next')}
            disabled={index === urls.length - 1}
            onPress={() => turn(1)}
          />
        )}
      </View>
    </View>
  );
}

/** A browser would otherwise take a pinch for itself, and zoom the page. */
const noBrowserGestures = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

const styles = StyleSheet.create({
  viewer: { justifyContent: 'space-between', overflow: 'hidden', backgroundColor: colors.text },
  photo: { flex: 1, borderRadius: 0, backgroundColor: colors.text, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    margin: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.dialog,
    backgroundColor: colors.backdrop,
  },
  position: { flex: 1, paddingLeft: spacing.sm },
  tools: { alignSelf: 'center' },
});
