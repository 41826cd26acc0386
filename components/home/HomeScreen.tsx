import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ADDRESS_INPUT_PROPS } from '@/components/browser/addressInputProps';
import { AppLogo } from '@/components/ui/AppLogo';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { homeStrings } from '@/constants/strings/home';
import { useAddressResolver } from '@/hooks/useAddressResolver';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';

export function HomeScreen() {
  const { colors } = useTheme();
  const { openBrowser } = useAppNavigation();
  const resolveAddress = useAddressResolver();
  const [addressText, setAddressText] = useState('');

  function submitAddress() {
    const url = resolveAddress(addressText);
    if (!url) return;
    Keyboard.dismiss();
    setAddressText('');
    openBrowser(url);
  }

  return (
    <Screen title={commonStrings.appName} leading={<AppLogo />}>
      <ScreenScrollView>
        <Card>
          <TextField
            {...ADDRESS_INPUT_PROPS}
            label={homeStrings.addressField}
            icon="globe-outline"
            value={addressText}
            onChangeText={setAddressText}
            onSubmitEditing={submitAddress}
            trailing={
              <IconButton
                icon="arrow-forward"
                label={homeStrings.go}
                color={colors.inverseText}
                onPress={submitAddress}
                style={[styles.goButton, { backgroundColor: colors.accent }]}
              />
            }
          />
        </Card>
        <EmptyState icon="compass-outline" {...homeStrings.empty} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  goButton: { margin: SPACING.xs },
});
