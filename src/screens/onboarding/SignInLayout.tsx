import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconContainer, type IconName, Screen, StepHeader, Text } from '@/components';
import { spacing } from '@/theme';

/** Sign-in, consent, subscription and car link. */
export const ONBOARDING_STEP_COUNT = 4;

interface SignInLayoutProps {
  icon: IconName;
  title: string;
  message: ReactNode;
  onBack(): void;
}

export function SignInLayout({
  icon,
  title,
  message,
  onBack,
  children,
}: PropsWithChildren<SignInLayoutProps>): ReactElement {
  return (
    <Screen header={<StepHeader step={1} stepCount={ONBOARDING_STEP_COUNT} onBack={onBack} />}>
      <View style={styles.content}>
        <IconContainer icon={icon} size={56} />
        <View style={styles.heading}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: spacing.xl, padding: spacing.sm },
  heading: { gap: spacing.sm },
});
