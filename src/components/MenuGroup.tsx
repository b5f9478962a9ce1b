import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  /** A caption, or an element such as a text button. */
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.sectionTitle}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.titleText}>
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="caption" color="textSecondary">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

interface MenuGroupProps extends Partial<SectionTitleProps> {
  dividerInset?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card of rows with a divider between each two children. */
export function MenuGroup({ title, trailing, dividerInset = 60, style, children }: MenuGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[title !== undefined && styles.titledGroup, style]}>
      {title !== undefined && <SectionTitle title={title} trailing={trailing} />}
      <Card padded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold style={{ marginLeft: dividerInset }} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  titledGroup: { gap: spacing.sm, marginTop: spacing.sm },
  sectionTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  titleText: { flexShrink: 1 },
});
