export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Returns `count` with the matching form of the noun, such as "1 note" or "1,200 notes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export const commonStrings = {
  appName: 'Pagewren',
  tabs: {
    home: 'Home',
    library: 'Library',
    notebook: 'Notebook',
    savedSites: 'Saved Sites',
    settings: 'Settings',
  },
  back: 'Back',
  cancel: 'Cancel',
  clearText: 'Clear text',
  close: 'Close',
  copied: 'Copied',
  copy: 'Copy',
  delete: 'Delete',
  discard: 'Discard',
  toastWithAction: (message: string, action: string) =>
    `${message}. ${action} is at the top of the screen`,
  dismiss: 'Dismiss',
  done: 'Done',
  edit: 'Edit',
  hideMessage: 'Hide message',
  loading: 'Loading',
  more: 'More',
  save: 'Save',
  tryAgain: 'Try Again',
  undo: 'Undo',
  today: 'Today',
  yesterday: 'Yesterday',
  noConnection: 'No connection.',
  crash: {
    title: 'Something went wrong.',
    message: 'Your library and notebook are still on this device',
  },
  storage: {
    writeFailed: "That change can't be saved. Free up some space and try again.",
    recovered:
      'A library file was damaged. The last good copy is back, so a recent change may be missing.',
    newerVersion: 'This library comes from a newer Pagewren. Update the app to open it.',
    readFailed: "Your library can't be opened right now.",
    unchanged: 'Nothing has been changed or removed',
  },
} as const;
