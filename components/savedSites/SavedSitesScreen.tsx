import { router } from 'expo-router';

import { PillTabs } from '@/components/ui/PillTabs';
import { Screen } from '@/components/ui/Screen';
import { commonStrings } from '@/constants/strings/common';
import { savedSitesStrings } from '@/constants/strings/savedSites';
import { useIsIncognito } from '@/hooks/useIsIncognito';

import { FavoriteList } from './FavoriteList';
import { SAVED_SITES_TABS } from './savedSitesTabs';
import { VisitList } from './VisitList';

export function SavedSitesScreen({ requestedTab }: { requestedTab?: string }) {
  const isIncognito = useIsIncognito();
  const tabs = SAVED_SITES_TABS.filter((tab) => !isIncognito || tab !== 'watchHistory');
  const selectedTab = tabs.find((tab) => tab === requestedTab) ?? 'favorites';

  return (
    <Screen title={commonStrings.tabs.savedSites}>
      <PillTabs
        options={tabs.map((tab) => ({ value: tab, label: savedSitesStrings.tabs[tab] }))}
        value={selectedTab}
        onChange={(tab) => router.setParams({ tab })}
      />
      {selectedTab === 'favorites' && <FavoriteList />}
      {selectedTab === 'history' && <VisitList />}
      {selectedTab === 'watchHistory' && <VisitList isWatchOnly />}
    </Screen>
  );
}
