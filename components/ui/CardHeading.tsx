import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { TextButton } from './TextButton';

interface Props {
  icon: IconName;
  title: string;
  action?: { label: string; onPress(): void };
}

export function CardHeading({ icon, title, action }: Props) {
  return (
    <View style={styles.heading}>
      <IconDisc icon={icon} />
      <AppText variant="rowTitle" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  action: { margin: -SPACING.sm },
});
