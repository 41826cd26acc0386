import { formatCount } from './common';

export const syncStrings = {
  cloud: {
    title: 'iCloud sync',
    inProgress: 'Syncing',
    finished: (time: string) => `Last synced: ${time}`,
  },
  backup: {
    title: 'Android backup',
    inProgress: 'Preparing backup',
    finished: (time: string) => `Ready for backup: ${time}`,
  },
  scope: 'Library and notebook only',
  backupExplanation:
    "Included in your Android backup, if backup is on. Restored when you reinstall. Devices don't update each other.",
  waitingForRemote: 'Some changes are still to arrive. If this lasts, update Pagewren.',
  paused: 'Sync paused.',
  retry: 'Retry',
  queuedChanges: (count: number) => `${formatCount(count, 'change is', 'changes are')} waiting.`,
  pauseReasons: {
    offline: "You're offline.",
    accountUnavailable: 'Sign in to iCloud and turn on iCloud Drive.',
    unreachable: "Your account can't be reached.",
    refused: "Your account isn't accepting changes.",
    quotaExceeded:
      "Your library has outgrown Android's backup, which has room for 20 MB of articles.",
    localStorage: "This device's storage is full or unavailable.",
  },
} as const;
