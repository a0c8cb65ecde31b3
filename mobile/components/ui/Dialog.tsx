import type { ReactElement } from 'react';
import { DialogPanel, type DialogProps } from './DialogPanel';
import { useTypingGuard } from './useTypingGuard';

interface Props extends DialogProps {
  /** What was typed is still there when the dialog opens again, so closing needs no question. */
  keepsText?: boolean;
}

/** Once one of its text fields has been typed in, it asks before it closes. */
export function Dialog({ keepsText, children, onClose, ...panel }: Props): ReactElement {
  const { close, guard } = useTypingGuard(panel.visible && !keepsText, onClose);
  return (
    <DialogPanel {...panel} onClose={close}>
      {guard(children)}
    </DialogPanel>
  );
}
