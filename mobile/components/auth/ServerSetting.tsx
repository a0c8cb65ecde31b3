import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { findServer } from '@/services/api/findServer';
import { saveServerAddress, serverAddress } from '@/services/serverAddress';

/** Shows which server this phone talks to, and changes it. With none set, it asks at once. */
export function ServerSetting(): ReactElement {
  const { t } = useTranslation();
  const [address, setAddress] = useState(serverAddress);
  const [isOpen, setOpen] = useState(!address);
  const [typed, setTyped] = useState(address);
  const [error, setError] = useState<string>();

  const { run, busy } = useAction(async (text: string) => {
    const found = await findServer(text);
    setError(found ? undefined : t('auth.server.notFound'));
    if (!found) return;
    await saveServerAddress(found);
    setAddress(found);
    setOpen(false);
  });
  const save = (): void => void run(typed);

  return (
    <>
      <Button
        variant="text"
        icon="server-outline"
        color={colors.grey}
        label={address ? t('auth.server.current', { address }) : t('auth.server.set')}
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={isOpen}
        keepsText
        title={t('auth.server.set')}
        confirmLabel={t('common.save')}
        busy={busy}
        onConfirm={save}
        onClose={() => setOpen(false)}
      >
        <TextField
          label={t('auth.server.address')}
          hint={t('auth.server.hint')}
          error={error}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={save}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Dialog>
    </>
  );
}
