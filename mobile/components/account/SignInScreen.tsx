import { credentialsSchema, MESSAGES } from '@tertius/core/schemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Problem } from '@/components/ui';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/stores/session';
import { useTypedEmail } from './AuthLayout';
import { AuthPage } from './AuthPage';
import { EmailField, PasswordField } from './fields';
import { PlatformButtons } from './PlatformButtons';
import { SubmitButton } from './SubmitButton';

export function SignInScreen() {
  const { t } = useTranslation('account');
  const { accounts, session } = useServices();
  const ending = useSession((state) => state.ending);
  const { setEmail } = useTypedEmail();
  const [mode, setMode] = useState<'logIn' | 'signUp'>('logIn');
  const { form, submit, fail, sending, failure } = useAccountForm(
    credentialsSchema,
    { email: '', password: '' },
    async (credentials) => session.start(await accounts[mode](credentials)),
  );
  const endings = { expired: MESSAGES.signInFailed, accountDeleted: t('accountDeleted') };
  const problem = failure ?? (ending && endings[ending]);

  function switchMode() {
    form.reset(form.getValues());
    useSession.setState({ ending: null });
    setMode(mode === 'logIn' ? 'signUp' : 'logIn');
  }

  function forgotPassword() {
    setEmail(form.getValues('email'));
    router.navigate('/forgot-password');
  }

  return (
    <AuthPage
      title={t(`${mode}.title`)}
      subtitle={t(`${mode}.subtitle`)}
      links={
        <>
          <Button variant="ghost" size="sm" label={t(`${mode}.switch`)} onPress={switchMode} />
          {mode === 'logIn' && (
            <Button variant="ghost" size="sm" label={t('forgot.link')} onPress={forgotPassword} />
          )}
        </>
      }
    >
      <FormProvider {...form}>
        <EmailField
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField isNew={mode === 'signUp'} onSubmitEditing={submit} />
      </FormProvider>
      {problem ? <Problem message={problem} /> : null}
      <SubmitButton label={t(`${mode}.submit`)} loading={sending} onPress={submit} />
      <PlatformButtons onFailure={fail} />
    </AuthPage>
  );
}
