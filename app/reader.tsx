import { Redirect, router } from 'expo-router';

import { Reader } from '@/components/reader/Reader';
import { useAppStore } from '@/hooks/useStores';

export default function ReaderRoute() {
  const target = useAppStore('navigation', (state) => state.readerTarget);
  return target ? <Reader initialTarget={target} onClose={router.back} /> : <Redirect href="/" />;
}
