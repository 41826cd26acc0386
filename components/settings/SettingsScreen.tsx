import Constants from 'expo-constants';

import { BackupCard } from '@/components/backup/BackupCard';
import { SyncCard } from '@/components/sync/SyncCard';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { commonStrings } from '@/constants/strings/common';
import { settingsStrings } from '@/constants/strings/settings';

import { AboutCard } from './AboutCard';
import { AppearanceCard } from './AppearanceCard';
import { BrowsingCard } from './BrowsingCard';

export function SettingsScreen() {
  return (
    <Screen title={commonStrings.tabs.settings}>
      <ScreenScrollView>
        <AppearanceCard />
        <BrowsingCard />
        <SyncCard />
        <BackupCard />
        <AboutCard />
        <AppText variant="caption" isCentered>
          {settingsStrings.version(Constants.expoConfig?.version ?? '')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
