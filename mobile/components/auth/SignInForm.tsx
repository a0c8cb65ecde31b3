import { Login } from '@sro/domain/accounts/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useSignIn } from '@/hooks/useSignIn';
import { useZodForm } from '@/hooks/useZodForm';
import { useLoginMutation } from '@/services/api/accounts';
import { deviceCountry } from '@/utils/deviceCountry';
import { errorText } from '@/utils/errorText';
import { CodeSender } from './CodeSender';
import { fieldProps } from './fieldProps';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const [secret, setSecret] = useState<'password' | 'code'>('password');
  const [refusal, setRefusal] = useState<string>();
  const byCode = secret === 'code';
  const form = useZodForm(Login, { identifier: '', password: '', country: deviceCountry() });
  const [login] = useLoginMutation();
  const entry = useSignIn({ byCode });
  const { run, busy } = useAction(login, {
    form,
    onDone: entry.run,
    onRefused: (problem) => {
      if (problem.errors) return false;
      setRefusal(errorText(problem));
      return true;
    },
  });

  function submit(): void {
    setRefusal(undefined);
    void form.handleSubmit(run)();
  }

  function switchSecret(): void {
    const other = byCode ? 'password' : 'code';
    form.reset({ identifier: form.getValues('identifier'), country: deviceCountry(), [other]: '' });
    setRefusal(undefined);
    setSecret(other);
  }

  async function checkedIdentifier(): Promise<string | undefined> {
    return (await form.trigger('identifier', { shouldFocus: true })) ? form.getValues('identifier') : undefined;
  }

  return (
    <>
      <FormField
        control={form.control}
        name="identifier"
        label={t('auth.identifier')}
        {...fieldProps.identifier}
        {...fieldProps.next}
        onSubmitEditing={() => form.setFocus(secret)}
      />
      {byCode && <CodeSender checkedIdentifier={checkedIdentifier} onSent={() => form.setFocus('code')} />}
      <FormField
        key={secret}
        control={form.control}
        name={secret}
        label={t(`auth.${secret}`)}
        {...fieldProps[secret]}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {refusal ? <Notice tone="danger" message={refusal} /> : null}
      <Button label={t('auth.signIn')} busy={busy || entry.busy} onPress={submit} />
      <Button variant="text" label={t(byCode ? 'auth.usePassword' : 'auth.useCode')} onPress={switchSecret} />
    </>
  );
}
