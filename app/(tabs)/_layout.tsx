import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/ui/Backdrop';
import { BottomBar } from '@/components/ui/BottomBar';
import { Sidebar } from '@/components/ui/Sidebar';
import { TabScene } from '@/components/ui/TabScene';
import { SIDEBAR_WIDTH, SPACING } from '@/constants/layout';
import { useIncomingLinks } from '@/hooks/useIncomingLinks';
import { useLayout } from '@/hooks/useLayout';

export default function TabsLayout() {
  const { hasSidebar } = useLayout();
  const TabNavigation = hasSidebar ? Sidebar : BottomBar;
  useIncomingLinks();

  return (
    <>
      <Backdrop />
      <SafeAreaView edges={['left', 'right']} style={styles.tabs}>
        <Tabs
          // Changing `tabBarPosition` would reattach the screens' views, and lose their state.
          screenOptions={{ headerShown: false, sceneStyle: hasSidebar && styles.besideSidebar }}
          screenLayout={({ children }) => <TabScene>{children}</TabScene>}
          tabBar={({ state, navigation }) => (
            <TabNavigation
              selectedRouteName={state.routes[state.index].name}
              onSelect={navigation.navigate}
            />
          )}
        >
          <Tabs.Screen name="index" />
        </Tabs>
      </SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
  besideSidebar: { marginLeft: SPACING.sm + SIDEBAR_WIDTH },
});
