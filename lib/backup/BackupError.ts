export type BackupFailure =
  'notBackup' | 'damaged' | 'newerVersion' | 'fileTooLarge' | 'entryTooLarge' | 'tooManyArticles';

export class BackupError extends Error {
  readonly reason: BackupFailure;

  constructor(reason: BackupFailure) {
    super(`Backup rejected with reason "${reason}"`);
    this.reason = reason;
  }
}
