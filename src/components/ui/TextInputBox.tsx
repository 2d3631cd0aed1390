import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colorTokens, sizeScale, spacingScale, textStyles } from '@/src/theme/tokens';

import { MAX_FONT_SCALE } from './AppText';
import { InputFrame } from './InputFrame';

export type TextInputBoxProps = TextInputProps & {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextInputBox({
  hasError,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} hasError={hasError}>
      {leading}
      <TextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colorTokens.tertiary}
        selectionColor={colorTokens.action}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizeScale.control - 2,
    paddingHorizontal: 0,
    color: colorTokens.primary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 88,
    maxHeight: 200,
    paddingTop: 14,
    paddingBottom: spacingScale.md,
    textAlignVertical: 'top',
  },
});
