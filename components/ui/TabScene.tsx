import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Hides an unselected tab. Tabs are transparent, so a mounted one could show through another. */
export function TabScene({ children }: { children: ReactNode }) {
  const route = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index].key === route.key);
  return <View style={[styles.scene, !isSelected && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { opacity: 0 },
});
