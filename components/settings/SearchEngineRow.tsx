import { useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { SEARCH_ENGINE_IDS, SEARCH_ENGINES } from '@/constants/searchEngines';
import { settingsStrings } from '@/constants/strings/settings';
import { useAppStore, useStores } from '@/hooks/useStores';

export function SearchEngineRow() {
  const { updatePreferences } = useStores().preferences.getState();
  const selectedId = useAppStore('preferences', (state) => state.searchEngine);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="search"
        title={settingsStrings.searchEngine}
        subtitle={SEARCH_ENGINES[selectedId].name}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MenuSheet
          title={settingsStrings.searchEngine}
          subtitle={settingsStrings.searchEngineHint}
          items={SEARCH_ENGINE_IDS.map((id) => ({
            label: SEARCH_ENGINES[id].name,
            isSelected: id === selectedId,
            onPress: () => updatePreferences({ searchEngine: id }),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
