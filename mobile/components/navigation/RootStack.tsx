import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { colors } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import './coveredScreens.css';

/**
 * Who may open which screen. A route that is not listed is open to everyone, as the invitation is.
 * A person who may not see a route lands on the first one here that they may.
 */
export function RootStack(): ReactElement | null {
  const { status, side, isAdmin, mayResetPassword } = useSession();
  const known = status !== 'loading';
  useEffect(() => {
    if (known) hideSplashScreen();
  }, [known]);
  if (!known) return null;

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
      <Stack.Protected guard={status === 'ready' && !mayResetPassword}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="order/[id]" />
        <Stack.Screen name="programs" />
        <Stack.Screen name="program/[id]" />
        <Stack.Screen name="posts" />
        <Stack.Screen name="post/[id]" />
        <Stack.Screen name="surveys" />
        <Stack.Screen name="survey/[id]" />
        <Stack.Screen name="issues" />
        <Stack.Screen name="issue/[id]" />
        <Stack.Screen name="settings" />
        <Stack.Screen name="outbox" />
        <Stack.Protected guard={isAdmin}>
          <Stack.Screen name="business" />
        </Stack.Protected>
        <Stack.Protected guard={side === 'outlet'}>
          <Stack.Screen name="product/[id]" />
          <Stack.Screen name="suppliers" />
          <Stack.Screen name="usual-items" />
          <Stack.Screen name="stock-count" />
          <Stack.Screen name="display-report" />
          <Stack.Screen name="suggested-order" />
          <Stack.Screen name="stock-report/[id]" />
          <Stack.Screen name="debt" />
          <Stack.Screen name="first-supplier" />
        </Stack.Protected>
        <Stack.Protected guard={side === 'supplier'}>
          <Stack.Screen name="product-editor" />
          <Stack.Screen name="program-editor" />
          <Stack.Screen name="registrations" />
          <Stack.Screen name="recent-reports" />
          <Stack.Screen name="post-editor" />
          <Stack.Screen name="survey-editor" />
          <Stack.Screen name="categories" />
          <Stack.Screen name="outlets" />
          <Stack.Screen name="outlet/[id]" />
          <Stack.Screen name="staff" />
          <Stack.Screen name="spreadsheets" />
          <Stack.Screen name="phoned-order" />
          <Stack.Screen name="monitor-report/[id]" />
          <Stack.Screen name="outlet-status/[id]" />
          <Stack.Screen name="stock-review" />
          <Stack.Screen name="compliance" />
          <Stack.Screen name="analytics" />
          <Stack.Screen name="ledger" />
          <Stack.Screen name="balance/[id]" />
          <Stack.Protected guard={isAdmin}>
            <Stack.Screen name="ledger-entry" />
            <Stack.Screen name="back-office" />
            <Stack.Screen name="api-keys" />
            <Stack.Screen name="webhooks" />
            <Stack.Screen name="webhook/[id]" />
            <Stack.Screen name="audit-trail" />
          </Stack.Protected>
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Protected guard={status === 'onboarding' && !mayResetPassword}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(auth)/sign-in" />
        <Stack.Screen name="(auth)/sign-up" />
      </Stack.Protected>
      <Stack.Protected guard={mayResetPassword}>
        <Stack.Screen name="new-password" />
      </Stack.Protected>
    </Stack>
  );
}
