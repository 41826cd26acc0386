import { Redirect } from 'expo-router';

import { BrowserScreen } from '@/components/browser/BrowserScreen';
import { useAppStore } from '@/hooks/useStores';

export default function BrowserRoute() {
  const request = useAppStore('navigation', (state) => state.browserRequest);
  return request ? <BrowserScreen request={request} /> : <Redirect href="/" />;
}
