import type * as native from './keyboard';

const ROW = '[data-list="row"]';
const END = '[data-list="end"]';

export const keyMarks: typeof native.keyMarks = {
  listRow: { dataSet: { list: 'row' } },
  listEnd: { dataSet: { list: 'end' }, tabIndex: -1 },
  outOfReach: { inert: true },
};

export const isTypingOrAsked = (): boolean =>
  Boolean(document.activeElement?.matches('input, textarea') || document.querySelector('[aria-modal="true"]'));

export const takeFocus: typeof native.takeFocus = (view) => {
  if (view instanceof HTMLElement && !isTypingOrAsked()) view.focus({ preventScroll: true });
};

/** A long list reuses its cells and places them by position, whereas Tab follows the order of the document. */
function putRowsInOrder(): void {
  const cells = [...document.querySelectorAll(ROW)].flatMap((row) => row.parentElement ?? []);
  cells.sort((one, other) => one.offsetTop - other.offsetTop);
  // The cell with the focus would lose it if moved, so the others move around it.
  const held = cells.find((cell) => cell.contains(document.activeElement));
  for (const cell of cells) {
    if (cell === held) continue;
    const isAbove = held?.parentElement === cell.parentElement && cell.offsetTop < held.offsetTop;
    cell.parentElement?.insertBefore(cell, isAbove ? held : null);
  }
}

function leaveList(target: Element): void {
  if (target.closest('[aria-modal="true"]')) return;
  let holder = target.closest(ROW);
  while (holder && !holder.querySelector(END)) holder = holder.parentElement;
  holder?.querySelector<HTMLElement>(END)?.focus({ preventScroll: true });
}

function onKeyDown(event: KeyboardEvent): void {
  const { key, target } = event;
  if (!(target instanceof HTMLElement)) return;
  if (key === 'Tab') putRowsInOrder();
  if (key === 'Escape') leaveList(target);
  // React Native Web lets the space bar press only buttons.
  if (key === ' ' && target.matches('div:is([role="checkbox"], [role="radio"], [role="tab"])')) {
    event.preventDefault();
    if (!event.repeat) target.click();
  }
}

export const followKeys: typeof native.followKeys = () => {
  // Text inputs stop their key events from bubbling.
  document.addEventListener('keydown', onKeyDown, { capture: true });
  return () => document.removeEventListener('keydown', onKeyDown, { capture: true });
};
