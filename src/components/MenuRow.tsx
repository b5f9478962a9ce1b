import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText, type ColorName, type Tone } from '@/theme';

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
  /** Text, a badge or a button. With large text it moves under the titles. */
  value?: ReactNode;
  /** A Switch or an icon. */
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
  const isLargeText = useIsLargeText();
  const valueElement =
    typeof value === 'string' ? (
      <Text color="textSecondary" align={isLargeText ? 'left' : 'right'} style={!isLargeText && styles.inlineValue}>
        {value}
      </Text>
    ) : (
      value
    );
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
        {isLargeText && valueElement && <View style={styles.stackedValue}>{valueElement}</View>}
      </View>
      {!isLargeText && valueElement}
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
  inlineValue: { maxWidth: '45%' },
  stackedValue: { alignItems: 'flex-start', marginTop: spacing.xs },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
