import { Registration } from '@sro/domain/accounts/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { useAction } from '@/hooks/useAction';
import { useSignIn } from '@/hooks/useSignIn';
import { useZodForm } from '@/hooks/useZodForm';
import { useRegisterMutation } from '@/services/api/accounts';
import { deviceCountry } from '@/utils/deviceCountry';
import { errorText } from '@/utils/errorText';
import { AuthPage } from './AuthPage';
import { fieldProps } from './fieldProps';
import { NameField } from './NameField';
import { NewPasswordField } from './NewPasswordField';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(Registration, { name: '', identifier: '', password: '', country: deviceCountry() });
  const [register] = useRegisterMutation();
  const entry = useSignIn();
  const { run, busy } = useAction(register, {
    form,
    onDone: entry.run,
    onRefused: (problem) => {
      if (problem.code !== 'identifier-taken') return false;
      form.setError('identifier', { message: errorText(problem) }, { shouldFocus: true });
      return true;
    },
  });
  const submit = (): void => void form.handleSubmit(run)();

  return (
    <AuthPage icon="person-add-outline" title={t('auth.signUpTitle')} subtitle={t('auth.signUpSubtitle')}>
      <NameField control={form.control} name="name" onSubmitEditing={() => form.setFocus('identifier')} />
      <FormField
        control={form.control}
        name="identifier"
        label={t('auth.identifier')}
        {...fieldProps.identifier}
        {...fieldProps.next}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmit={submit} />
      <Button label={t('auth.signUp')} busy={busy || entry.busy} onPress={submit} />
      <Button variant="text" label={t('auth.haveAccount')} onPress={() => router.dismissTo('/sign-in')} />
    </AuthPage>
  );
}
