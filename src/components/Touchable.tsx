import type { ReactElement, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'disabled'> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button with the platform's press feedback: a ripple on Android, a highlight on iOS. */
export function Touchable({ children, onPress, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <TouchableRipple borderless role="button" {...pressableProps} onPress={() => onPress()}>
      <>{children}</>
    </TouchableRipple>
  );
}
