export const SEARCH_ENGINE_IDS = ['duckduckgo', 'brave', 'ecosia', 'google', 'bing'] as const;
export type SearchEngineId = (typeof SEARCH_ENGINE_IDS)[number];

export const SEARCH_ENGINES: Record<SearchEngineId, { name: string; queryUrl: string }> = {
  duckduckgo: { name: 'DuckDuckGo', queryUrl: 'https://duckduckgo.com/?q=' },
  brave: { name: 'Brave Search', queryUrl: 'https://search.brave.com/search?q=' },
  ecosia: { name: 'Ecosia', queryUrl: 'https://www.ecosia.org/search?q=' },
  google: { name: 'Google', queryUrl: 'https://www.google.com/search?q=' },
  bing: { name: 'Bing', queryUrl: 'https://www.bing.com/search?q=' },
};
