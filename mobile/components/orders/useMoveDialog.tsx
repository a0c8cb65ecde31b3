import { useState, type ReactNode } from 'react';
import type { Move } from './MoveButtons';
import { MoveDialog } from './MoveDialog';

/**
 * The screen holds the dialog, since a list reuses its cards for other orders.
 * The last one stays mounted when closed, so that a stray tap outside it does not lose a typed reason.
 */
export function useMoveDialog(): { askToMove: (move: Move) => void; moveDialog: ReactNode } {
  const [asked, setAsked] = useState<{ move: Move; visible: boolean }>();
  // A slow reply must not close the dialog of a later question.
  const close = (move: Move): void => setAsked((now) => (now?.move === move ? { move, visible: false } : now));

  return {
    askToMove: (move) => setAsked({ move, visible: true }),
    moveDialog: asked && (
      <MoveDialog
        key={`${asked.move.order.id} ${asked.move.status}`}
        {...asked.move}
        visible={asked.visible}
        onClose={() => close(asked.move)}
      />
    ),
  };
}
