/** A browser shows the badge of an installed web app without asking, and has none for a plain tab. */
export function allowIconBadge(): Promise<boolean> {
  return Promise.resolve('setAppBadge' in navigator);
}

export async function setIconBadge(count: number): Promise<void> {
  if (await allowIconBadge()) await navigator.setAppBadge(count).catch(() => undefined);
}
