import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ADDRESS_INPUT_PROPS } from '@/components/browser/addressInputProps';
import { SuggestionsCard } from '@/components/browser/SuggestionsCard';
import { AppLogo } from '@/components/ui/AppLogo';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TextField } from '@/components/ui/TextField';
import { ICON_SIZE, SPACING } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { homeStrings } from '@/constants/strings/home';
import { useAddressResolver } from '@/hooks/useAddressResolver';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDismissHandler } from '@/hooks/useDismissHandler';
import { useLayout } from '@/hooks/useLayout';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { HomeCards } from './HomeCards';
import { ModeToggle } from './ModeToggle';
import { useAddressShortcut } from './useAddressShortcut';

/** Ends the Incognito session each time the user comes back to this screen. */
function useSessionEndOnReturn() {
  const { incognito } = useStores();
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) incognito.getState().restartSession();
      hasBeenFocused.current = true;
    }, [incognito])
  );
}

export function HomeScreen() {
  const { colors } = useTheme();
  const { openBrowser } = useAppNavigation();
  const resolveAddress = useAddressResolver();
  const [addressText, setAddressText] = useState('');
  // The sidebar already shows the app's name.
  const header = useLayout().hasSidebar
    ? { title: commonStrings.tabs.home }
    : { title: commonStrings.appName, leading: <AppLogo /> };
  const hasText = addressText.trim() !== '';
  const clearText = () => setAddressText('');
  const inputRef = useAddressShortcut();
  useDismissHandler(hasText, clearText);
  useSessionEndOnReturn();

  function openUrl(url: string) {
    Keyboard.dismiss();
    clearText();
    openBrowser(url);
  }

  function submitAddress() {
    const url = resolveAddress(addressText);
    if (url) openUrl(url);
  }

  return (
    <Screen {...header}>
      <ScreenScrollView>
        <Card>
          <TextField
            {...ADDRESS_INPUT_PROPS}
            ref={inputRef}
            label={homeStrings.addressField}
            icon="globe-outline"
            value={addressText}
            onChangeText={setAddressText}
            onSubmitEditing={submitAddress}
            trailing={
              <>
                {hasText && (
                  <IconButton
                    icon="close-circle"
                    iconSize={ICON_SIZE.md}
                    label={commonStrings.clearText}
                    color={colors.secondaryText}
                    onPress={clearText}
                    style={styles.clearButton}
                  />
                )}
                <IconButton
                  icon="arrow-forward"
                  label={homeStrings.go}
                  color={colors.inverseText}
                  onPress={submitAddress}
                  style={[styles.goButton, { backgroundColor: colors.accent }]}
                />
              </>
            }
          />
          <ModeToggle />
        </Card>
        {hasText ? (
          <SuggestionsCard text={addressText} onSubmit={submitAddress} onOpen={openUrl} />
        ) : (
          <HomeCards onOpen={openUrl} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
  goButton: { margin: SPACING.xs },
});
