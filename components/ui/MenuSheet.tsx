import { View } from 'react-native';

import { useOverlay } from '@/hooks/useOverlay';

import { MenuRow, type MenuItem } from './MenuRow';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  subtitle?: string;
  /** An item's `onPress` runs after `onClose`, so it can open another sheet. */
  items: MenuItem[];
  onClose(): void;
}

export function MenuSheet({ items, onClose, ...headerProps }: Props) {
  const overlay = useOverlay(onClose);
  return (
    <Sheet overlay={overlay} {...headerProps}>
      <View>
        {items.map((item, index) => (
          <MenuRow key={index} {...item} onPress={() => overlay.closeThen(item.onPress)} />
        ))}
      </View>
    </Sheet>
  );
}
