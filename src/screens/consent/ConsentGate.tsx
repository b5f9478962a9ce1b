import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Consent } from '@/api/account/api';
import { useUpdateAccount } from '@/api/account/hooks';
import { Banner, Button, Screen, StepHeader } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { spacing } from '@/theme';

import { AccountLink, LegalLink, LinkRow } from '../account/links';
import { ONBOARDING_STEP_COUNT } from '../onboarding/SignInLayout';
import { FULL_CONSENT } from './categories';
import { ConsentSwitches } from './ConsentSwitches';

const NO_CONSENT: Consent = { location: false, trips: false, diagnostics: false, usage: false };

/** The second step of onboarding. Nothing is saved before Continue. */
export function ConsentGate(): ReactElement {
  const { t } = useTranslation(['consent', 'common']);
  const getErrorMessage = useErrorMessage();
  const [consent, setConsent] = useState(NO_CONSENT);
  const update = useUpdateAccount();

  const footer = (
    <>
      {update.error && <Banner tone="error" message={getErrorMessage(update.error)} />}
      <View style={styles.buttons}>
        {Object.values(consent).includes(false) && (
          <Button
            variant="tonal"
            label={t('allowAll')}
            onPress={() => setConsent(FULL_CONSENT)}
            style={styles.button}
          />
        )}
        <Button
          label={t('common:actions.continue')}
          loading={update.isPending}
          onPress={() => update.mutate({ consent })}
          style={styles.button}
        />
      </View>
      <LinkRow>
        <AccountLink />
        <LegalLink document="privacy" />
      </LinkRow>
    </>
  );
  return (
    <Screen header={<StepHeader step={2} stepCount={ONBOARDING_STEP_COUNT} />} footer={footer}>
      <ConsentSwitches
        message={t('onboardingMessage')}
        consent={consent}
        onChange={(category, isGiven) => setConsent({ ...consent, [category]: isGiven })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
