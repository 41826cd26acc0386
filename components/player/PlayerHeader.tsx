import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { videoStrings } from '@/constants/strings/video';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { getDisplayHostname } from '@/lib/address/getDisplayHostname';
import { getSiteTitle, type Site } from '@/lib/records/site';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

export function PlayerHeader({ page }: { page: Site }) {
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label={videoStrings.closePlayer}
        onPress={() => router.dismissTo('/browser')}
      />
      <View style={styles.text}>
        <AppText variant="rowTitle" role="heading" {...LINE_PROPS} style={styles.title}>
          {getSiteTitle(page)}
        </AppText>
        <AppText variant="caption" ellipsizeMode="head" {...LINE_PROPS}>
          {getDisplayHostname(page.url)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm },
  text: { flex: 1, paddingRight: SPACING.sm },
  title: { fontSize: 16, textAlign: 'left' },
});
