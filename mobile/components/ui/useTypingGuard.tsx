import { useState, type ReactElement, type ReactNode } from 'react';
import { DiscardQuestion } from './DiscardQuestion';
import { TypingContext } from './typing';

interface TypingGuard {
  /** Closes at once, or asks first if something was typed. */
  close: () => void;
  /** Wraps the fields, and adds the question. */
  guard: (fields: ReactNode) => ReactElement;
}

export function useTypingGuard(isOn: boolean, onClose: () => void): TypingGuard {
  const [stage, setStage] = useState<'untouched' | 'typed' | 'asking'>('untouched');
  if (!isOn && stage !== 'untouched') setStage('untouched');

  return {
    close: () => (stage === 'untouched' ? onClose() : setStage('asking')),
    guard: (fields) => (
      <TypingContext value={() => isOn && setStage('typed')}>
        {fields}
        <DiscardQuestion visible={stage === 'asking'} onDiscard={onClose} onKeep={() => setStage('typed')} />
      </TypingContext>
    ),
  };
}
