import { useMemo, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TextButton } from '@/components/ui/TextButton';
import { savedSitesStrings } from '@/constants/strings/savedSites';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore, useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { getSiteTitle } from '@/lib/records/site';
import { formatVisitTime } from '@/lib/savedSites/formatVisitTime';
import { groupSites } from '@/lib/savedSites/listSiteRows';
import { formatDay } from '@/lib/text/formatDay';

import { SiteList } from './SiteList';
import { SiteRow } from './SiteRow';
import { WatchRow } from './WatchRow';

const { clearHistory: clearStrings, empty: emptyStrings } = savedSitesStrings;

/** History or, with `isWatchOnly`, Watch History. */
export function VisitList({ isWatchOnly = false }: { isWatchOnly?: boolean }) {
  const { colors } = useTheme();
  const { toast } = useStores();
  const { openBrowser } = useAppNavigation();
  const { visits, deleteVisit, clearVisits } = useAppStore('visits', (state) => state);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const groups = useMemo(() => {
    const listedVisits = isWatchOnly ? visits.filter((visit) => visit.isWatch) : visits;
    return groupSites(listedVisits, (visit) => formatDay(visit.visitedAt));
  }, [isWatchOnly, visits]);
  const Row = isWatchOnly ? WatchRow : SiteRow;

  async function clearHistory() {
    if (await clearVisits())
      toast.getState().showToast({ message: clearStrings.done, tone: 'success' });
  }

  return (
    <>
      <SiteList
        groups={groups}
        emptyState={
          isWatchOnly
            ? { icon: 'play-circle-outline', ...emptyStrings.watchHistory }
            : { icon: 'time-outline', ...emptyStrings.history }
        }
        action={
          <TextButton
            label={clearStrings.action}
            color={colors.destructive}
            onPress={() => setIsConfirmingClear(true)}
          />
        }
        renderSite={(visit) => (
          <Row
            site={visit}
            isWatch={visit.isWatch}
            detail={formatVisitTime(visit.visitedAt)}
            onPress={() => openBrowser(visit.url)}
            actions={[
              {
                icon: 'close',
                label: savedSitesStrings.deleteSite(getSiteTitle(visit)),
                onPress: () => deleteVisit(visit),
              },
            ]}
          />
        )}
      />
      {isConfirmingClear && (
        <ConfirmDialog
          isDestructive
          icon="trash-outline"
          title={clearStrings.title}
          message={clearStrings.message}
          confirmLabel={clearStrings.confirm}
          onConfirm={clearHistory}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}
