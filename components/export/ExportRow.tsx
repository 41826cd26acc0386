import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';

/** A ListRow without padding, which the sheet provides. */
export function ExportRow(props: Omit<ComponentProps<typeof ListRow>, 'style'>) {
  return <ListRow {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 0, paddingVertical: 0 },
});
