import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZE, SPACING } from '@/constants/layout';
import { browserStrings } from '@/constants/strings/browser';
import { homeStrings } from '@/constants/strings/home';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useIsIncognito } from '@/hooks/useIsIncognito';
import { useTheme } from '@/hooks/useTheme';
import { getDisplayHostname } from '@/lib/address/getDisplayHostname';
import { isShowingDocument } from '@/store/PageState';
import type { PageStore } from '@/store/pageStore';

export function HostnameButton({ pageStore, onPress }: { pageStore: PageStore; onPress(): void }) {
  const { colors } = useTheme();
  const isIncognito = useIsIncognito();
  const url = useStore(pageStore, (state) => state.url);
  const hasDocument = useStore(pageStore, isShowingDocument);
  const hostname = getDisplayHostname(url);
  const isHttp = url.startsWith('http:');
  const httpsIcon = hasDocument ? 'lock-closed' : 'globe-outline';
  const description = [
    hostname,
    isHttp && browserStrings.notSecure,
    isIncognito && homeStrings.modes.incognito,
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={browserStrings.editAddress(description.join(', '))}
      onPress={onPress}
      style={styles.button}
    >
      {isIncognito && <Icon name="glasses" size={ICON_SIZE.md} color={colors.accent} />}
      <Icon
        name={isHttp ? 'warning' : httpsIcon}
        size={ICON_SIZE.sm}
        color={isHttp ? colors.warning : colors.secondaryText}
      />
      <View style={styles.text}>
        {/* The end of a hostname identifies its owner, so the start is what is cut. */}
        <AppText
          variant="rowTitle"
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {hostname}
        </AppText>
        {isHttp && (
          <AppText
            variant="caption"
            color={colors.warning}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {browserStrings.notSecure}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  text: { flex: 1 },
});
