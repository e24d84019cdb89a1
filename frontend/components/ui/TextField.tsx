import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { radius, sizes, spacing } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyleHook, useColors } from '@/hooks/useColors';
import { countCodePoints } from '@/utils/text';

import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, and validation reports it. */
  characterLimit?: number;
  /** Rendered between the label and the input. */
  notice?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  notice,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(inputProps.value?.trim() ?? '');
  const isOverLimit = characterCount > (characterLimit ?? Infinity);
  const isCounterVisible = characterLimit !== undefined && (isFocused || isOverLimit || inputProps.multiline);
  const hasError = error !== undefined;
  const message = error ?? hint;

  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" aria-hidden style={styles.inset}>
        {label}
      </Text>
      {notice}
      <View
        style={[styles.box, inputProps.multiline && styles.multilineBox, (isFocused || hasError) && styles.activeBox]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          style={[styles.input, inputProps.multiline ? styles.multilineInput : styles.singleLineInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {isCounterVisible && (
          <Text
            variant="caption"
            color={isOverLimit ? 'accent' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
            style={styles.counter}
          >
            {`${characterCount}/${characterLimit}`}
          </Text>
        )}
        {trailing}
      </View>
      {message !== undefined && (
        <Text
          role={hasError ? 'alert' : undefined}
          variant="caption"
          color={hasError ? 'accent' : 'textSecondary'}
          style={[styles.inset, styles.message]}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const BORDER_WIDTH = 2;

const useStyles = createStyleHook((colors) => ({
  field: { gap: spacing.small },
  inset: { paddingHorizontal: spacing.tiny },
  message: { marginTop: -2, marginBottom: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.field,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  multilineBox: { flexDirection: 'column', alignItems: 'stretch', paddingBottom: spacing.small },
  activeBox: { borderColor: colors.accent },
  input: {
    paddingHorizontal: 10,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: sizes.button - 2 * BORDER_WIDTH },
  multilineInput: { minHeight: 92, paddingTop: 14, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  counter: { paddingRight: spacing.small, textAlign: 'right' },
}));
