import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconContainer } from './IconContainer';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface MenuRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'testID'
> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with a CarIllustration. */
  leading?: ReactNode;
  value?: string;
  /** A Switch, a badge or a button. */
  trailing?: ReactNode;
  /** Defaults to true when the row is pressable. */
  showChevron?: boolean;
  onPress?: () => void;
}

export function MenuRow({
  title,
  subtitle,
  titleColor,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  showChevron = onPress !== undefined,
  ...touchableProps
}: MenuRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconContainer icon={icon} tone={tone} />)}
      <View style={styles.titles}>
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {showChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable {...touchableProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View testID={touchableProps.testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  value: { maxWidth: '45%' },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
