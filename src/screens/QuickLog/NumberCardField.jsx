import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Field } from '../../components/forms/Field';
import { Row } from '../../components/Stack';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createThemedStyles, useTheme } from '../../theme';

const MAX_CHARACTER_COUNT = 6;
const MAX_FONT_SCALE = 1.15;

/** A form field that looks like a `Metric`: a heavy typed number followed by its unit. */
export function NumberCardField({ control, name, rules, label, unit, placeholder, inputMode }) {
  const styles = useStyles();
  const { colors, scheme, typography } = useTheme();
  const isCompact = useIsCompact();
  const { field, fieldState } = useController({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);
  const variant = field.value.length > (isCompact ? 3 : 4) ? 'cardNumber' : 'heroNumber';

  return (
    <Field error={fieldState.error?.message} style={styles.field}>
      <Card style={[styles.card, isFocused && styles.focused, fieldState.error && styles.invalid]}>
        <AppText variant="caption">{label}</AppText>
        <View style={styles.value}>
          {/* An invisible copy of the number puts the unit right after the typed text. */}
          <Row aria-hidden align="baseline" gap="xs">
            <AppText variant={variant} numberOfLines={1} style={styles.invisible}>
              {field.value || placeholder}
            </AppText>
            <AppText variant="control" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {unit}
            </AppText>
          </Row>
          <TextInput
            ref={field.ref}
            aria-label={`${label}, ${unit}`}
            value={field.value}
            onChangeText={field.onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            inputMode={inputMode}
            maxLength={MAX_CHARACTER_COUNT}
            selectTextOnFocus
            enterKeyHint="done"
            placeholder={placeholder}
            placeholderTextColor={colors.sectionTitle}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[StyleSheet.absoluteFill, typography[variant], styles.input]}
          />
        </View>
      </Card>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  field: { flex: 1 },
  card: { gap: 0, paddingVertical: spacing.md },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.dangerText },
  value: { minHeight: sizes.target, justifyContent: 'center' },
  invisible: { opacity: 0, flexShrink: 1 },
  input: { padding: 0, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
}));
