import { useEffect, useState } from 'react';
import { restoreLanguage } from '@/services/language';

/** True once the chosen language is in use, so that no screen flashes in another. */
export function useStoredLanguage(): boolean {
  const [isRead, setRead] = useState(false);
  useEffect(() => {
    const done = (): void => setRead(true);
    // With unreadable storage, the device's language serves.
    restoreLanguage().then(done, done);
  }, []);
  return isRead;
}
