import type { Stores } from '@/store/createStores';

import { launchStores, saveTestArticle } from './fixtures';

/** Resolves once background work on in-memory services has ended. Requires real timers. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Launches the stores with one saved and indexed article. */
export async function launchWithArticle() {
  const { stores, services } = await launchStores();
  const article = await saveTestArticle(stores);
  await flushPromises();
  const getArticle = () => stores.articles.getState().getRecord(article.id);
  return { stores, services, article, getArticle };
}

export async function runUndo(stores: Stores): Promise<void> {
  stores.toast.getState().runToastAction();
  await flushPromises();
}

export async function expireUndo(stores: Stores): Promise<void> {
  stores.toast.getState().expireToast();
  await flushPromises();
}
