import { useLocalSearchParams } from 'expo-router';

import { SavedSitesScreen } from '@/components/savedSites/SavedSitesScreen';
import { HueProvider } from '@/components/ui/HueProvider';

export default function SavedSitesRoute() {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return (
    <HueProvider hue="savedSites">
      <SavedSitesScreen requestedTab={tab} />
    </HueProvider>
  );
}
