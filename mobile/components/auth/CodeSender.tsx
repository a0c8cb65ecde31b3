import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Language } from '@/constants/translations/languages';
import { useAction } from '@/hooks/useAction';
import { useGetAuthOptionsQuery, useRequestCodeMutation } from '@/services/api/accounts';
import { serverAddress } from '@/services/serverAddress';
import { deviceCountry } from '@/utils/deviceCountry';

interface Props {
  /** What the person typed, or nothing if the form has just shown why it will not do. */
  checkedIdentifier: () => Promise<string | undefined>;
  onSent: () => void;
}

/** Asks for a one-time code, or says who issues one where this server cannot send it. */
export function CodeSender({ checkedIdentifier, onSent }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { data: options } = useGetAuthOptionsQuery(serverAddress());
  const [requestCode] = useRequestCodeMutation();
  const [sentTo, setSentTo] = useState<string>();
  const { run, busy } = useAction(requestCode, {
    onDone: (_, { identifier }) => {
      setSentTo(identifier);
      onSent();
    },
  });

  async function send(): Promise<void> {
    const identifier = await checkedIdentifier();
    if (identifier) await run({ identifier, country: deviceCountry(), language: i18n.language as Language });
  }

  if (options && !options.codeByEmail && !options.codeBySms) return <Notice message={t('auth.codeFromOperator')} />;
  return (
    <>
      {options?.codeByEmail === false && <Notice message={t('auth.codeBySmsOnly')} />}
      {options?.codeBySms === false && <Notice message={t('auth.codeByEmailOnly')} />}
      {sentTo ? <Notice tone="success" message={t('auth.codeSent', { identifier: sentTo })} /> : null}
      <Button
        variant="outlined"
        label={t(sentTo ? 'auth.sendCodeAgain' : 'auth.sendCode')}
        busy={busy}
        onPress={() => void send()}
      />
    </>
  );
}
