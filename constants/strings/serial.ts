import { formatCount } from './common';

export const serialStrings = {
  title: 'Save Chapters',
  chapterCount: 'How many chapters',
  nextChapters: (count: number) => `Next ${count}`,
  allChapters: 'All',
  folder: 'Folder',
  explanation:
    'Chapters are saved one at a time while Pagewren is open. Those already in your library are skipped.',
  start: 'Start Saving',
  inProgress: (folderName: string) => `Saving to ${folderName}`,
  starting: 'Opening the next chapter',
  savedCount: (count: number) =>
    count === 0 ? 'No new chapters saved' : `${formatCount(count, 'chapter')} saved`,
  keepReading: 'You can close this and keep reading. Progress also shows in your library.',
  stopReasons: {
    limitReached: 'Start again to continue with the chapters after these.',
    lastChapter: 'That was the last chapter.',
    loop: 'Stopped because the next link leads back to an earlier chapter.',
    otherSite: 'Stopped because the next link leaves this site.',
    notConvertible: "Stopped at a page that can't be converted.",
    loadFailed: "Stopped at a page that didn't load. Start again to continue.",
    offline: "No connection. Start again when you're online to continue.",
    writeFailed:
      "Stopped because a chapter couldn't be stored. Free up some space and start again.",
    cancelled: 'Cancelled. Start again to continue.',
  },
} as const;
