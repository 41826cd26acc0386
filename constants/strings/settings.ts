export const settingsStrings = {
  appearance: 'Appearance',
  appearances: { auto: 'Auto', light: 'Light', dark: 'Dark' },
  theme: 'Theme',
  themes: { sky: 'Sky', lagoon: 'Lagoon', clay: 'Clay', berry: 'Berry', slate: 'Slate' },
  readerSample: {
    label: 'Sample text',
    text: 'The wren is a small bird with a very large voice, and is far more often heard than seen.',
  },
  searchEngine: 'Search engine',
  searchEngineHint: 'Nothing is sent until you press Go',
  version: (version: string) => `Pagewren ${version}`,
  websiteData: {
    title: 'Clear website data',
    subtitle: 'Cookies, site storage and cache',
    question: 'Clear website data?',
    message:
      "You'll be signed out of websites. Your library, notebook, Favorites and History stay.",
    confirm: 'Clear Data',
    done: 'Website data cleared',
    failed: "Website data can't be cleared right now. Try again.",
  },
  privacy: {
    title: 'Privacy',
    subtitle: 'No account, analytics or ads',
    noServer: {
      title: 'Nothing is collected',
      text: 'Pagewren has no server. Articles are converted and summarized on this device.',
    },
    deviceOnly: {
      title: 'Your browsing stays here',
      text: 'Favorites, History and playback positions are never synced or backed up.',
    },
    requests: {
      title: 'What is sent',
      text: "Sites you open get ordinary requests, and an article's images come from where it keeps them. Searches go to your search engine. Your device may check sites against its list of unsafe ones.",
    },
    sync: {
      title: 'Sync is your choice',
      text: 'When it is on, your library and notebook go to your own iCloud or Android backup.',
    },
    incognito: {
      title: "Incognito forgets, but doesn't hide you",
      text: 'Visits and site data go when the session ends. Websites and your network can still see your requests.',
    },
  },
  contentUse: {
    title: 'Using content',
    subtitle: "Only what you're authorized to use",
    authorization: {
      title: 'Respect the owner',
      text: 'Use only content that you are authorized to access, convert, save, export or play.',
    },
    videos: {
      title: 'Videos stay on their websites',
      text: 'Pagewren never downloads, proxies or saves videos, and never adds them to your library.',
    },
  },
} as const;
