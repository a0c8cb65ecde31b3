import Toast from 'react-native-toast-message';
import { i18n } from '@/constants/translations/i18n';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

function show(type: 'success' | 'error' | 'info', text: string, action?: ToastAction): void {
  const needsReading = action !== undefined || type === 'error';
  Toast.show({ type, text1: text, props: { action }, visibilityTime: needsReading ? 7000 : 2500 });
}

export const toast = {
  success: (text: string, action?: ToastAction): void => show('success', text, action),
  error: (text: string): void => show('error', text),
  info: (text: string, action?: ToastAction): void => show('info', text, action),
  retry: (text: string, onRetry: () => void): void =>
    show('error', text, { label: i18n.t('common.retry'), onPress: onRetry }),
};
