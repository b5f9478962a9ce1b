import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, BottomSheet, Button, Text } from '@/components';
import { useServices } from '@/services';
import { radius, spacing, useTheme } from '@/theme';

import { isSetupIssue, type SetupIssue } from './linkIssues';
import { useLinkErrorMessage } from './useLinkErrorMessage';

const STEP_KEYS = {
  key_missing: ['key.open', 'key.approve', 'return'],
  key_limit_reached: ['key.freeSlot', 'key.open', 'key.approve', 'return'],
  streaming_disabled: ['switch.open', 'switch.enable', 'return'],
} as const satisfies Record<SetupIssue, readonly string[]>;

interface SetupSheetProps {
  name: string;
  /** The car's current eligibility or link status. The sheet closes once that needs no more setup. */
  status: string;
  pairingUrl: string;
  /** Asks Tesla for the current status; rejects when the request fails. */
  onCheck(): Promise<unknown>;
  onClose(): void;
}

/** Guides the owner through virtual key pairing, or to the Safety-screen switch of an older Model S or X. */
export function SetupSheet({ name, status, pairingUrl, onCheck, onClose }: SetupSheetProps): ReactElement | null {
  const { t } = useTranslation('link');
  const { webBrowser } = useServices();
  const getErrorMessage = useLinkErrorMessage();
  const [isChecking, setIsChecking] = useState(false);
  const [warning, setWarning] = useState<string>();

  const needsSetup = isSetupIssue(status);
  useEffect(() => {
    if (!needsSetup) onClose();
  }, [needsSetup, onClose]);
  if (!needsSetup) return null;

  const method = status === 'streaming_disabled' ? 'switch' : 'key';

  async function checkStatus(): Promise<void> {
    setIsChecking(true);
    setWarning(undefined);
    setWarning(await onCheck().then(() => t(`setup.${method}.notYet`), getErrorMessage));
    setIsChecking(false);
  }

  function openTeslaApp(): void {
    webBrowser.openUrl(pairingUrl).catch(() => setWarning(t('setup.key.openFailed')));
  }

  return (
    <BottomSheet visible title={t(`setup.${method}.title`)} onClose={onClose}>
      <Text color="textSecondary">{t(`setup.${method}.message`, { name })}</Text>
      <View style={styles.steps}>
        {STEP_KEYS[status].map((key, index) => (
          <NumberedStep key={key} stepNumber={index + 1} text={t(`setup.${key}`, { name })} />
        ))}
      </View>
      {warning !== undefined && <Banner tone="warning" message={warning} />}
      <View style={styles.buttons}>
        {method === 'key' && <Button icon="open-outline" label={t('setup.key.action')} onPress={openTeslaApp} />}
        <Button
          variant={method === 'key' ? 'tonal' : 'primary'}
          label={t('actions.check')}
          loading={isChecking}
          onPress={() => void checkStatus()}
        />
      </View>
    </BottomSheet>
  );
}

function NumberedStep({ stepNumber, text }: { stepNumber: number; text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.step}>
      <View style={[styles.stepNumber, { backgroundColor: colors.accentContainer }]}>
        <Text variant="label" color="accentText">
          {stepNumber}
        </Text>
      </View>
      <Text style={styles.stepText}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md, marginBottom: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepNumber: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  stepText: { flex: 1 },
  buttons: { gap: spacing.sm },
});
