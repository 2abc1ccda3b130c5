import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Field } from './Field';

/** A labelled text input with an optional `icon`, `unit` or `trailing` control. Takes TextInput props. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  unit,
  trailing,
  style,
  inputStyle,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  // In a sheet, `value` arrives one commit after the keystroke, and TextInput would undo the typing.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleTextChange(nextText) {
    setText(nextText);
    onChangeText(nextText);
  }

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={isLabelHidden ? null : label} error={error} hint={hint} style={style}>
      <View style={[styles.frame, isFocused && styles.focusedFrame, error && styles.invalidFrame]}>
        {icon ? <Icon icon={icon} size={20} color="secondaryText" /> : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={handleTextChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multilineInput, inputStyle]}
          {...props}
        />
        {unit ? (
          <AppText variant="control" color="secondaryText">
            {unit}
          </AppText>
        ) : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.accentText },
  invalidFrame: { borderColor: colors.dangerText },
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 96, paddingVertical: 14, textAlignVertical: 'top' },
  trailing: { marginRight: -10 },
}));
