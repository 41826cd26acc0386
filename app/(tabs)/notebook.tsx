import { NotebookScreen } from '@/components/notebook/NotebookScreen';
import { HueProvider } from '@/components/ui/HueProvider';

export default function NotebookRoute() {
  return (
    <HueProvider hue="notebook">
      <NotebookScreen />
    </HueProvider>
  );
}
