import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { Notifier } from '@/components/notifications/Notifier';
import { ToastHost } from '@/components/ui/ToastHost';
import { paperTheme } from '@/constants/paperTheme';
import { i18n } from '@/constants/translations/i18n';
import { useStoredLanguage } from '@/hooks/useStoredLanguage';
import { followKeys } from '@/services/keyboard';
import { StoreProvider } from '@/store/StoreProvider';
import { LinkKeeper } from './LinkKeeper';
import { PageLanguage } from './PageLanguage';
import { RootStack } from './RootStack';

void preventAutoHideAsync();

export function AppRoot(): ReactElement {
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font });
  const hasLanguage = useStoredLanguage();
  useEffect(followKeys, []);
  return (
    <I18nextProvider i18n={i18n}>
      <StoreProvider>
        <StatusBar style="light" />
        <PageLanguage />
        <PaperProvider theme={paperTheme}>
          {(fontsLoaded || fontError) && hasLanguage && (
            <>
              <RootStack />
              <LinkKeeper />
              <Notifier />
            </>
          )}
        </PaperProvider>
        <ToastHost />
      </StoreProvider>
    </I18nextProvider>
  );
}
