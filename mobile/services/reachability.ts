let reachable = true;
const listeners = new Set<() => void>();

/** Whether the last request got an answer from our server. A phone's signal bars do not tell that. */
export function isReachable(): boolean {
  return reachable;
}

export function noteReachable(next: boolean): void {
  if (next === reachable) return;
  reachable = next;
  listeners.forEach((listener) => listener());
}

export function watchReachability(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
