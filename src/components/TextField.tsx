import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { layout, radius, spacing, typography, useTheme } from '@/theme';

import { IsInSheetContext } from './BottomSheet';
import { FieldMessage } from './FieldMessage';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  /** Marks the field invalid when its message is shown elsewhere. */
  invalid?: boolean;
  hint?: string;
  prefix?: string;
  /** A unit, or an element such as an icon. */
  suffix?: ReactNode;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  invalid = Boolean(error),
  hint,
  prefix,
  suffix,
  compact = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // The sheet moves above the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext) ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  const borderWidth = isFocused || invalid ? 2 : 1;
  const validBorderColor = isFocused ? colors.accent : colors.inputBorder;

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: invalid ? colors.error : validBorderColor,
            borderWidth,
            paddingVertical: 2 - borderWidth,
            paddingHorizontal: spacing.md + 2 - borderWidth,
          },
        ]}
      >
        {prefix !== undefined && <Text color="textSecondary">{prefix}</Text>}
        <Input
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            compact && styles.compactInput,
            inputProps.multiline && styles.multilineInput,
            { color: colors.textPrimary },
          ]}
        />
        {typeof suffix === 'string' ? (
          <Text variant="label" color="textSecondary">
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, borderRadius: radius.medium },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: 16,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  compactInput: { minHeight: layout.minTouchTarget - 4, fontSize: typography.bodyLarge.fontSize },
  multilineInput: { minHeight: 72, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
