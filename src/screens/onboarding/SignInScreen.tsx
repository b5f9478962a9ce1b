import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '@/api/auth/hooks';
import { Banner, Button, TextField } from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { useSessionStore } from '@/store/session';

import { SignInLayout } from './SignInLayout';
import { useSignInErrorMessage } from './useSignInErrorMessage';

/** Catches a slip before the request; the server validates the address in full. */
const EMAIL_PATTERN = /^[^@]+@[^@]+\.[^@]+$/;
const MAX_EMAIL_LENGTH = 254;

function normalizeEmail(text: string): string {
  return text.replace(/\s/g, '').toLowerCase();
}

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('signIn');
  const isSessionExpired = useSessionStore((state) => state.status === 'expired');
  const requestCode = useRequestCode();
  const getErrorMessage = useSignInErrorMessage();
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: {
      required: t('email.required'),
      validate: (text) => EMAIL_PATTERN.test(normalizeEmail(text)) || t('email.invalid'),
    },
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (!requestCode.isPending) {
      requestCode.mutate(normalizeEmail(email), {
        onSuccess: (challenge) => navigation.navigate('CodeEntry', challenge),
      });
    }
  });

  function changeEmail(text: string): void {
    field.onChange(text);
    if (requestCode.isError) {
      requestCode.reset();
    }
  }

  return (
    <SignInLayout
      icon="mail-outline"
      title={t('email.title')}
      message={t('email.message')}
      onBack={() => navigation.popTo('Welcome')}
    >
      {isSessionExpired && <Banner tone="info" message={t('email.sessionExpired')} />}
      <TextField
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        value={field.value}
        onChangeText={changeEmail}
        onSubmitEditing={() => void submitEmail()}
        error={fieldState.error?.message ?? getErrorMessage(requestCode.error)}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
        maxLength={MAX_EMAIL_LENGTH}
        submitBehavior="submit"
      />
      <Button label={t('email.submit')} loading={requestCode.isPending} onPress={() => void submitEmail()} />
    </SignInLayout>
  );
}
