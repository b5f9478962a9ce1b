import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChargeSummary } from '@/api/charges/api';
import { Icon, Text, Touchable, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing, useIsLargeText } from '@/theme';

import { ChargeStatusBadge, hasMissingData, LocationIcon, MissingDataBadges } from '../ChargeBadges';
import { useChargeText } from '../useChargeText';

export const ROW_DIVIDER_INSET = 64;

interface SessionRowProps {
  charge: ChargeSummary;
  isSelected: boolean;
  onPress: (chargeId: string) => void;
  onPendingPress: (charge: ChargeSummary) => void;
}

export const SessionRow = memo(function SessionRow(props: SessionRowProps): ReactElement {
  const { charge, isSelected, onPress, onPendingPress } = props;
  const { t } = useTranslation('charging');
  const { formatDate } = useFormatters();
  const isLargeText = useIsLargeText();
  const { name, energy, cost, duration } = useChargeText(charge);
  const { locationType, label, status, pendingCostEditor } = charge;
  const captionParts = [
    label !== null && locationType !== 'home' && t(`locationType.${locationType}`),
    formatDate(charge.startAt),
    !duration.isMissing && duration.text,
  ];
  const energyCaption = (
    <Text variant="caption" color="textSecondary">
      {energy.text}
    </Text>
  );

  const figuresStyle = isLargeText ? styles.stackedFigures : styles.figures;
  const figures = !pendingCostEditor && (
    <View style={figuresStyle}>
      <Value quantity={cost} variant="titleMedium" />
      {energyCaption}
    </View>
  );

  return (
    <View testID="session-row" style={!isLargeText && styles.row}>
      <View style={!isLargeText && styles.fill}>
        <Touchable aria-selected={isSelected} onPress={() => onPress(charge.id)} style={styles.main}>
          <LocationIcon locationType={locationType} />
          <View style={styles.lines}>
            <View style={styles.wrappingLine}>
              <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              {status !== 'completed' && <ChargeStatusBadge status={status} />}
            </View>
            <Text variant="caption" color="textSecondary">
              {captionParts.filter(Boolean).join(' · ')}
            </Text>
            {hasMissingData(charge) && (
              <View style={[styles.wrappingLine, styles.badges]}>
                <MissingDataBadges charge={charge} />
              </View>
            )}
            {isLargeText && figures}
          </View>
          {!isLargeText && figures}
        </Touchable>
      </View>
      {/* A sibling of the row's button, since a screen reader cannot reach a nested one. */}
      {pendingCostEditor && (
        <Touchable
          onPress={() => onPendingPress(charge)}
          style={[figuresStyle, styles.pending, isLargeText && styles.stackedPending]}
        >
          <View style={styles.link}>
            <Text variant="label" color="accentText">
              {t(`pendingCost.${pendingCostEditor}`)}
            </Text>
            <Icon name="chevron-forward" size={14} color="accentText" />
          </View>
          {energyCaption}
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  main: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: 2 },
  wrappingLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
  name: { flexShrink: 1 },
  badges: { columnGap: spacing.xs, marginTop: spacing.xs },
  figures: { alignItems: 'flex-end', justifyContent: 'center', gap: 2 },
  stackedFigures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  pending: { paddingRight: spacing.md },
  stackedPending: { paddingLeft: ROW_DIVIDER_INSET, paddingBottom: spacing.md },
  link: { minHeight: 20, flexDirection: 'row', alignItems: 'center', marginRight: -2 },
});
