import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
import { useModalLayer } from '@/hooks/useModalLayer';
import { AccentContext, useAccent } from './accent';

interface Props {
  label: string;
  position: 'center' | 'bottom';
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over a dimmed page. It is a portal and not a native modal, which would cover the toasts. */
export function Overlay(props: Props): ReactElement {
  const accent = useAccent();
  return (
    <Portal>
      <AccentContext value={accent}>
        <Layer {...props} />
      </AccentContext>
    </Portal>
  );
}

function Layer({ label, position, onClose, style, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const panel = useModalLayer(onClose);
  const [shown] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(shown, { toValue: 1, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [shown]);

  return (
    <View style={StyleSheet.absoluteFill} accessibilityViewIsModal>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: shown }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.through]}>
        <View style={[styles.fill, styles.through, styles[position], { paddingTop: top + spacing.xl }]}>
          <Animated.View
            ref={panel}
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              style,
              { transform: [{ translateY: shown.interpolate({ inputRange: [0, 1], outputRange: [spacing.xl, 0] }) }] },
            ]}
          >
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  through: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  center: { justifyContent: 'center', alignItems: 'center', padding: spacing.xl },
  bottom: { justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    width: '100%',
    flexShrink: 1,
    backgroundColor: colors.card,
    overflow: 'hidden',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
