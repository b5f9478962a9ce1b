import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Chip } from './Chip';

export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

interface ChoiceChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** Shows its selection with a check mark as well as color. */
export function ChoiceChip(props: ChoiceChipProps): ReactElement {
  return <Chip {...props} icon={props.selected ? 'checkmark' : undefined} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
