import { startOfToday } from 'date-fns/startOfToday';
import { createStore } from 'zustand/vanilla';

import { MAX_URL_LENGTH, MAX_VISIT_COUNT } from '@/constants/limits';
import { commonStrings } from '@/constants/strings/common';
import { savedSitesStrings } from '@/constants/strings/savedSites';
import { createUrlMatcher } from '@/lib/address/createUrlMatcher';
import { createTimestamp } from '@/lib/records/record';
import { countStorableSites, type Site } from '@/lib/records/site';
import { visitSchema, type Visit } from '@/lib/records/visit';
import { parseValidItems } from '@/lib/storage/parseValidItems';
import { normalizeTitle } from '@/lib/text/normalizeTitle';

import { createPersistedValue } from './persistedValue';
import type { StoreContext } from './StoreContext';
import { listPagePositions, type PlaybackPositionsStore } from './video/playbackPositionsStore';

interface VisitsState {
  /** Newest first. */
  visits: Visit[];
  loadVisits(): Promise<void>;
  /**
   * Does nothing in Incognito. A page has one visit a day: recording it again updates that visit,
   * which stays in Watch History once it is there.
   */
  recordVisit(page: Site & { isWatch?: boolean }): Promise<void>;
  /** Also deletes the playback positions of a watched page. Offers Undo. */
  deleteVisit(visit: Visit): Promise<void>;
  /** Also clears the playback positions. */
  clearVisits(): Promise<boolean>;
}

function pruneVisits(visits: Visit[]): Visit[] {
  return visits.slice(0, countStorableSites(visits, MAX_VISIT_COUNT));
}

function findTodaysVisit(visits: Visit[], url: string): Visit | undefined {
  const dayStart = startOfToday().toISOString();
  const matchesUrl = createUrlMatcher(url);
  return visits.find((visit) => visit.visitedAt >= dayStart && matchesUrl(visit.url));
}

function restoreVisit(visits: Visit[], visit: Visit): Visit[] {
  const laterVisits = visits.filter(({ visitedAt }) => visitedAt > visit.visitedAt);
  const earlierVisits = visits.filter(({ visitedAt }) => visitedAt <= visit.visitedAt);
  return pruneVisits([...laterVisits, visit, ...earlierVisits]);
}

export function createVisitsStore(
  context: StoreContext,
  playbackPositions: PlaybackPositionsStore
) {
  const { crypto, preferences, toast } = context;
  const { deletePositions, restorePositions, clearPositions } = playbackPositions.getState();

  return createStore<VisitsState>((set) => {
    const { loadValue, updateValue } = createPersistedValue<Visit[]>(context, {
      name: 'visits',
      parseValue: (value) => parseValidItems(visitSchema, value),
      onChange: (visits) => set({ visits }),
    });

    return {
      visits: [],
      loadVisits: loadValue,

      async recordVisit({ url, title, isWatch = false }) {
        if (preferences.getState().browsingMode !== 'standard') return;
        if (url.length > MAX_URL_LENGTH) return;
        await updateValue((visits) => {
          const previousVisit = findTodaysVisit(visits, url);
          const visit: Visit = {
            id: previousVisit?.id ?? crypto.createUuid(),
            url,
            title: normalizeTitle(title),
            visitedAt: createTimestamp(),
            isWatch: isWatch || previousVisit?.isWatch === true,
          };
          return pruneVisits([visit, ...visits.filter(({ id }) => id !== visit.id)]);
        });
      },

      async deleteVisit(visit) {
        const positions = visit.isWatch
          ? listPagePositions(playbackPositions.getState().positions, visit.url)
          : [];
        // Positions go first: without its row, a position could not be seen or deleted.
        if (!(await deletePositions(positions.map(({ videoKey }) => videoKey)))) return;
        const isDeleted = await updateValue((visits) => visits.filter(({ id }) => id !== visit.id));
        if (!isDeleted) return void (await restorePositions(positions));
        const undoDeletion = () =>
          Promise.all([
            updateValue((visits) => restoreVisit(visits, visit)),
            restorePositions(positions),
          ]);
        toast.getState().showToast({
          message: savedSitesStrings.visitDeleted,
          action: { label: commonStrings.undo, onPress: undoDeletion },
        });
      },

      clearVisits: async () => (await clearPositions()) && updateValue(() => []),
    };
  });
}
