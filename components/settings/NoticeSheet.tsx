import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import { useOverlay } from '@/hooks/useOverlay';
import { useTheme } from '@/hooks/useTheme';

export interface Notice {
  title: string;
  subtitle: string;
  sections: { icon: IconName; title: string; text: string }[];
}

export function NoticeSheet({ title, subtitle, sections, onClose }: Notice & { onClose(): void }) {
  const { colors } = useTheme();
  const overlay = useOverlay(onClose);
  return (
    <Sheet overlay={overlay} title={title} subtitle={subtitle}>
      {sections.map((section) => (
        <View key={section.title} style={styles.section}>
          <IconDisc icon={section.icon} />
          <View style={styles.content}>
            <AppText variant="rowTitle" role="heading">
              {section.title}
            </AppText>
            <AppText color={colors.secondaryText}>{section.text}</AppText>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', gap: SPACING.md },
  content: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.xs },
});
