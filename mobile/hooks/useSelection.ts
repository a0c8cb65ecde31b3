import { useState } from 'react';

export interface Selection<Item> {
  isOn: boolean;
  items: Item[];
  has: (id: string) => boolean;
  toggle: (item: Item) => void;
  set: (items: Item[]) => void;
  end: () => void;
}

/** The ticked rows. They are dropped when `scope` changes, so that none is acted on from behind a new filter. */
export function useSelection<Item extends { id: string }>(scope: string): Selection<Item> {
  const [state, setState] = useState<{ scope: string; items: Item[] }>();
  if (state && state.scope !== scope) setState({ scope, items: [] });
  const items = state?.items ?? [];
  const has = (id: string): boolean => items.some((item) => item.id === id);
  const set = (next: Item[]): void => setState({ scope, items: next });

  return {
    isOn: state !== undefined,
    items,
    has,
    toggle: (item) => set(has(item.id) ? items.filter(({ id }) => id !== item.id) : [...items, item]),
    set,
    end: () => setState(undefined),
  };
}
