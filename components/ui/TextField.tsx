import { useEffect, useId, useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { BORDER_WIDTH, ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { FONT_FAMILY, MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStores } from '@/hooks/useStores';
import { getTint, useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** Read by screen readers, and shown as the placeholder unless one is given. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shown under the field. */
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  trailing,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldId = useId();
  const { dispatchShortcut, handleFieldFocus, handleFieldBlur } = useStores().shortcuts.getState();
  const activeColor = error ? colors.destructive : colors.accent;
  const frameStyle = {
    backgroundColor: colors.surface,
    borderColor: isFocused || error ? activeColor : colors.fieldBorder,
    boxShadow: isFocused ? `0 0 0 3px ${getTint(activeColor)}` : undefined,
  };

  useAnnouncement(error);
  // A field that unmounts while it has the focus reports no blur.
  useEffect(() => () => handleFieldBlur(fieldId), [fieldId, handleFieldBlur]);

  return (
    <View style={[styles.field, style]}>
      <View style={[styles.frame, frameStyle]}>
        {icon && (
          <Icon
            name={icon}
            size={ICON_SIZE.md}
            color={isFocused ? activeColor : colors.secondaryText}
          />
        )}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          keyboardAppearance={colorScheme}
          // Unlike typed text, a one-line placeholder cannot scroll.
          maxFontSizeMultiplier={
            inputProps.value || inputProps.multiline ? MAX_FONT_SCALE : MAX_BAR_FONT_SCALE
          }
          onKeyPress={({ nativeEvent }) =>
            nativeEvent.key === 'Escape' && dispatchShortcut('escape')
          }
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            handleFieldFocus(fieldId);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            handleFieldBlur(fieldId);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <AppText variant="caption" role="alert" color={colors.destructive}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 17,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 200,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
    textAlignVertical: 'top',
  },
});
