import { ICON_SIZE } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props) {
  const { colors } = useTheme();
  return (
    <TextField
      icon="search-outline"
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={ICON_SIZE.md}
            label={commonStrings.clearText}
            color={colors.secondaryText}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
