/** The cookies, storage and caches that the system web view keeps for websites. */
export interface WebsiteData {
  /** Resolves `false` when the web view cannot keep a session apart from Standard mode's data. */
  isIncognitoSupported(): Promise<boolean>;
  /** Erases the data of an Incognito profile. Call it after its web views have unmounted. */
  clearProfile(profileName: string): Promise<void>;
  /** Deletes the Incognito profiles of earlier launches. Call it before any profile is in use. */
  deleteStaleProfiles(): Promise<void>;
  clearStandardData(): Promise<void>;
}
