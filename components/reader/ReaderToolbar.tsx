import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { readerStrings } from '@/constants/strings/reader';

export type ViewMode = 'converted' | 'raw' | 'both';

const SEGMENT_WIDTH = 120;

interface Props {
  viewModes: ViewMode[];
  viewMode: ViewMode;
  onViewModeChange(viewMode: ViewMode): void;
  onOpenSettings(): void;
  onOpenMenu(): void;
}

export function ReaderToolbar({
  viewModes,
  viewMode,
  onViewModeChange,
  onOpenSettings,
  onOpenMenu,
}: Props) {
  return (
    <>
      <View style={styles.center}>
        <SegmentedControl
          label={readerStrings.views.label}
          options={viewModes.map((value) => ({ value, label: readerStrings.views[value] }))}
          value={viewMode}
          onChange={onViewModeChange}
          style={{ width: '100%', maxWidth: viewModes.length * SEGMENT_WIDTH }}
        />
      </View>
      <Touchable
        aria-label={readerStrings.settings.title}
        onPress={onOpenSettings}
        style={styles.settingsButton}
      >
        <AppText variant="quote" allowFontScaling={false} style={styles.settingsSymbol}>
          {readerStrings.settings.symbol}
        </AppText>
      </Touchable>
      <IconButton icon="ellipsis-horizontal" label={commonStrings.more} onPress={onOpenMenu} />
    </>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center' },
  settingsButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  settingsSymbol: { fontSize: 20, lineHeight: 28 },
});
