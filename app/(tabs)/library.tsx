import { LibraryScreen } from '@/components/library/LibraryScreen';
import { HueProvider } from '@/components/ui/HueProvider';

export default function LibraryRoute() {
  return (
    <HueProvider hue="library">
      <LibraryScreen />
    </HueProvider>
  );
}
