import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components';
import { radius, spacing, useTheme } from '@/theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChangeCode(code: string): void;
}

/** One transparent text input over a cell per digit, so that paste and the system's autofill work. */
export function CodeInput({ label, code, isInvalid, onChangeCode }: CodeInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isActive = isFocused && index === code.length;
          const validColor = isActive ? colors.accent : colors.inputBorder;
          const frame = {
            borderColor: isInvalid ? colors.error : validColor,
            borderWidth: isActive || isInvalid ? 2 : 1,
          };
          return (
            <View key={index} style={[styles.cell, frame, { backgroundColor: colors.surface }]}>
              {isActive ? (
                <View style={[styles.caret, { backgroundColor: colors.accent }]} />
              ) : (
                <Text variant="headline">{code[index]}</Text>
              )}
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        // No maxLength: it would cut a pasted "482 719" before its space is removed.
        onChangeText={(text) => onChangeCode(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selection={{ start: code.length, end: code.length }}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', borderRadius: radius.medium },
  caret: { width: 2, height: 28, borderRadius: 1 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
