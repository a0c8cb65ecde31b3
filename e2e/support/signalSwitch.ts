import type { Page } from '@playwright/test';

/** Cuts the API and the socket but not the page itself, which a phone has installed. */
export async function signalSwitch(page: Page): Promise<{ isOn: boolean }> {
  const signal = { isOn: true };
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => (signal.isOn ? route.fallback() : route.abort()),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => (signal.isOn ? socket.connectToServer() : socket.close()));
  return signal;
}
