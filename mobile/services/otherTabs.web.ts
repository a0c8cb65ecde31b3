const channel = new BroadcastChannel('saved-state');

export function tellOtherTabs(message: unknown): void {
  channel.postMessage(message);
}

export function hearOtherTabs(listener: (message: unknown) => void): void {
  channel.addEventListener('message', ({ data }) => listener(data));
}
