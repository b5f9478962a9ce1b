import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Card, type CardProps } from './Card';
import { FreshnessLabel, type Freshness } from './FreshnessLabel';
import { Icon, type IconName } from './Icon';
import { IconContainer } from './IconContainer';
import { Text } from './Text';

interface StatusTileProps extends CardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  freshness: Freshness;
  /** `footer` suits a half-width tile. */
  freshnessPosition?: 'header' | 'footer';
}

export function StatusTile({
  icon,
  tone,
  title,
  freshness,
  freshnessPosition = 'header',
  children,
  ...cardProps
}: StatusTileProps): ReactElement {
  return (
    <Card {...cardProps}>
      <View style={styles.header}>
        <View style={styles.title}>
          <IconContainer icon={icon} tone={tone} />
          <Text role="heading" variant="titleMedium" style={styles.titleText}>
            {title}
          </Text>
          {cardProps.onPress && <Icon name="chevron-forward" size={16} color="textSecondary" />}
        </View>
        {freshnessPosition === 'header' && <FreshnessLabel {...freshness} />}
      </View>
      {children}
      {freshnessPosition === 'footer' && <FreshnessLabel {...freshness} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  titleText: { flexShrink: 1 },
});
