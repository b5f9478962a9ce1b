import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Subscription } from '@/api/subscription/api';
import { useEntitlement } from '@/api/subscription/hooks';
import { AppLogo, HeroSurface, MenuRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

export function AccountCard({ email, onPress }: { email: string; onPress?: () => void }): ReactElement {
  const { t } = useTranslation('paywall');
  const { formatDate } = useFormatters();
  const subscription = useEntitlement().data?.subscription;

  const getSummary = ({ plan, state, expiresAt }: Subscription): string =>
    t(`summary.${state}`, { plan: t(`plans.${plan}.fullName`), date: formatDate(expiresAt, 'full') });

  return (
    <HeroSurface style={styles.card}>
      <MenuRow
        leading={<AppLogo size={48} />}
        title={email}
        subtitle={subscription ? getSummary(subscription) : t('summary.none')}
        onPress={onPress}
      />
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingVertical: spacing.xs },
});
