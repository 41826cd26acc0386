import type { Stores } from './createStores';
import { scheduleSync } from './sync/scheduleSync';

/** Loads what the first screen needs. */
export async function loadStartupData(stores: Stores): Promise<void> {
  await Promise.all([
    stores.preferences.getState().loadPreferences(),
    stores.favorites.getState().loadFavorites(),
    stores.visits.getState().loadVisits(),
    stores.playbackPositions.getState().loadPositions(),
  ]);
}

/** Brings what is derived from the articles up to date, whichever store has changed them. */
function updateDerivedData(stores: Stores) {
  void stores.articleDeletion.getState().purgeDeletedArticles();
  void stores.searchIndex.getState().updateIndex();
}

/** Loads the collections and resumes background work. Runs once Home is on screen. */
export async function startBackgroundWork(stores: Stores): Promise<void> {
  void stores.exports.getState().deleteStaleFiles();
  void stores.incognito.getState().prepareProfiles();

  await Promise.all([
    stores.articles.getState().loadRecords(),
    stores.folders.getState().loadRecords(),
    stores.notes.getState().loadRecords(),
    stores.summaries.getState().loadRecords(),
    stores.readingPositions.getState().loadPositions(),
    stores.images.getState().loadPendingArticles(),
  ]);

  stores.articles.subscribe(() => updateDerivedData(stores));
  updateDerivedData(stores);

  stores.network.subscribe(() => void stores.images.getState().downloadImages());
  void stores.images.getState().downloadImages();

  void scheduleSync(stores);
}
