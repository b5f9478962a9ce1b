import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSelectedCar } from '@/api/cars/hooks';
import { layout, radius, spacing, useTheme } from '@/theme';

import { CarSwitcherSheet } from './CarSwitcherSheet';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** In a window that is narrower at the default text size, the pill drops its icon in favor of the name. */
const MIN_WIDTH_WITH_ICON = 360;

/** Shows the selected car and opens the list of cars. `pill` goes in a ScreenHeader, `title` on a hero. */
export function CarSwitcher({ variant = 'pill' }: { variant?: 'pill' | 'title' }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const car = useSelectedCar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WIDTH_WITH_ICON;
  if (!car) return null;

  const touchableProps = {
    'aria-label': t('carSwitcher.label', { name: car.name }),
    onPress: () => setIsSheetVisible(true),
  };
  return (
    <>
      {variant === 'pill' ? (
        <Touchable
          {...touchableProps}
          style={[
            styles.pill,
            !hasIcon && styles.narrowPill,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          {hasIcon && <Icon name="car-sport-outline" size={18} color="accent" />}
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {car.name}
          </Text>
          <Icon name="chevron-down" size={14} />
        </Touchable>
      ) : (
        <Touchable {...touchableProps} style={styles.title}>
          <View style={styles.titleRow}>
            <Text variant="headline" numberOfLines={1} style={styles.name}>
              {car.name}
            </Text>
            <View style={[styles.chevron, { backgroundColor: colors.surfaceVariant }]}>
              <Icon name="chevron-down" size={14} />
            </View>
          </View>
          <Text variant="bodySmall" color="textSecondary">
            {t(`carModel.${car.model}`)}
          </Text>
        </Touchable>
      )}
      <CarSwitcherSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: layout.minTouchTarget,
    maxWidth: 220,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  narrowPill: { gap: 2, paddingRight: spacing.sm },
  name: { flexShrink: 1 },
  title: { flexShrink: 1, marginHorizontal: -spacing.sm, paddingHorizontal: spacing.sm, borderRadius: radius.small },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chevron: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
