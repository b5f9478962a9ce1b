import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRequestCode, useSignIn } from '@/api/auth/hooks';
import { hasErrorCode } from '@/api/errors';
import { Banner, Button, FieldMessage, Text } from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';

import { CodeCountdown } from './CodeCountdown';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { SignInLayout } from './SignInLayout';
import { useSignInErrorMessage } from './useSignInErrorMessage';

function isCodeRejected(error: Error | null): boolean {
  return hasErrorCode(error, 'code_invalid') || hasErrorCode(error, 'code_expired');
}

export function CodeEntryScreen({ navigation, route }: RootScreenProps<'CodeEntry'>): ReactElement {
  const { email, expiresAtMs } = route.params;
  const { t } = useTranslation('signIn');
  const [code, setCode] = useState('');
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const getErrorMessage = useSignInErrorMessage();

  function verifyCode(completeCode: string): void {
    requestCode.reset();
    signIn.mutate(
      { email, code: completeCode },
      {
        onError: (error) => {
          triggerHaptic('error');
          // After a connection error the code stays, so that Verify can send it again.
          if (isCodeRejected(error)) {
            setCode('');
          }
        },
      },
    );
  }

  function changeCode(newCode: string): void {
    if (signIn.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      verifyCode(newCode);
    } else {
      signIn.reset();
    }
  }

  function resendCode(): void {
    setCode('');
    signIn.reset();
    requestCode.mutate(email, { onSuccess: (challenge) => navigation.setParams(challenge) });
  }

  const message = (
    <>
      {t('code.message')}
      {'\n'}
      <Text weight="semibold">{email}</Text>
    </>
  );
  return (
    <SignInLayout icon="mail-open-outline" title={t('code.title')} message={message} onBack={navigation.goBack}>
      <View style={styles.field}>
        <CodeInput
          label={t('code.label')}
          code={code}
          isInvalid={isCodeRejected(signIn.error)}
          onChangeCode={changeCode}
        />
        <FieldMessage error={getErrorMessage(signIn.error ?? requestCode.error)} />
        <View style={styles.status}>
          <CodeCountdown key={expiresAtMs} expiresAtMs={expiresAtMs} />
          <Button
            variant="text"
            label={t('code.resend')}
            loading={requestCode.isPending}
            onPress={resendCode}
            style={styles.resend}
          />
        </View>
        {requestCode.isSuccess && <Banner tone="success" message={t('code.resent')} />}
        <Button
          label={t('code.submit')}
          disabled={code.length < CODE_LENGTH}
          loading={signIn.isPending}
          onPress={() => verifyCode(code)}
        />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  resend: { marginRight: -spacing.sm },
});
