import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, radius, shadows, sizes, spacing } from '@/constants/theme';
import type { ToastAction } from '@/utils/toast';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

function toastOf(icon: IconName, color: string): ToastConfig[string] {
  return function ToastCard({
    text1,
    isVisible,
    hide,
    props: { action },
  }: ToastConfigParams<{ action?: ToastAction }>) {
    if (!isVisible) return null;
    return (
      <View role="alert" style={styles.toast}>
        <Icon name={icon} size={24} color={color} />
        <Text variant="label" style={styles.text}>
          {text1}
        </Text>
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </View>
    );
  };
}

const config: ToastConfig = {
  success: toastOf('checkmark-circle', colors.green),
  error: toastOf('alert-circle', colors.danger),
  info: toastOf('notifications', colors.primary),
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  // Sits below the header's buttons, so that a toast never blocks Back.
  return <Toast config={config} topOffset={top + sizes.touch + spacing.xl} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: sizes.dialog,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  text: { flex: 1, paddingVertical: spacing.md },
});
