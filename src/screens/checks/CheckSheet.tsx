import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button } from '@/components';
import { closeCheck, useCheckRequestStore } from '@/store/checkRequest';

import { CheckAnswer } from './CheckAnswer';
import { SpokenText } from './SpokenText';

/** Mount it once inside the navigation root; `openCheck` opens it. */
export function CheckSheet({ isSignedOut = false }: { isSignedOut?: boolean }): ReactElement {
  const { t } = useTranslation(['checks', 'common']);
  const navigation = useNavigation();
  const request = useCheckRequestStore((state) => state.request);

  // The last request stays visible while the sheet slides out.
  const [shownRequest, setShownRequest] = useState(request);
  if (request && request !== shownRequest) {
    setShownRequest(request);
  }

  function openSignIn(): void {
    closeCheck();
    navigation.navigate('SignIn');
  }

  return (
    <BottomSheet
      visible={request !== null}
      title={t('sheet.title')}
      action={{ label: t('common:actions.done'), onPress: closeCheck }}
      onClose={closeCheck}
    >
      {isSignedOut ? (
        <>
          <SpokenText text={t('messages.signedOut')} shouldSpeakOnMount={shownRequest?.shouldSpeak} />
          <Button label={t('sheet.signIn')} onPress={openSignIn} />
        </>
      ) : (
        shownRequest && <CheckAnswer request={shownRequest} />
      )}
    </BottomSheet>
  );
}
