import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Plan, PlanOffer } from '@/api/subscription/api';
import { Card, Icon, StatusBadge, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';

import { getMonthlyPrice, getSavingPct } from './pricing';

interface PlanOptionsProps {
  offers: PlanOffer[];
  selectedPlan: Plan;
  onSelect(plan: Plan): void;
}

export function PlanOptions({ offers, selectedPlan, onSelect }: PlanOptionsProps): ReactElement {
  const { t } = useTranslation('paywall');
  const { formatMoney } = useFormatters();

  function renderOffer(offer: PlanOffer): ReactElement {
    const { plan, price, currency } = offer;
    const isSelected = plan === selectedPlan;
    const savingPct = getSavingPct(offer, offers);
    return (
      <Card
        key={plan}
        role="radio"
        aria-checked={isSelected}
        selected={isSelected}
        onPress={() => {
          triggerHaptic('selection');
          onSelect(plan);
        }}
        style={styles.option}
      >
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'accent' : 'inputBorder'}
        />
        <View style={styles.titles}>
          <View style={styles.name}>
            <Text variant="titleMedium">{t(`plans.${plan}.name`)}</Text>
            {savingPct > 0 && <StatusBadge tone="accent" label={t('saving', { savingPct })} />}
          </View>
          <Text variant="bodySmall" color="textSecondary">
            {t(`plans.${plan}.billing`, { price: formatMoney(getMonthlyPrice(offer), currency).text })}
          </Text>
        </View>
        <Text variant="titleLarge">{formatMoney(price, currency).text}</Text>
      </Card>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.options}>
      {offers.map(renderOffer)}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, marginVertical: -spacing.xs },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
