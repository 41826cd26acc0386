import { Redirect } from 'expo-router';

import { PlayerScreen } from '@/components/player/PlayerScreen';
import { PlayerThemeProvider } from '@/components/player/PlayerThemeProvider';
import { useAppStore } from '@/hooks/useStores';

export default function PlayerRoute() {
  const request = useAppStore('navigation', (state) => state.playerRequest);
  if (!request) return <Redirect href="/" />;
  return (
    <PlayerThemeProvider>
      <PlayerScreen request={request} />
    </PlayerThemeProvider>
  );
}
