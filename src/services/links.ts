export interface Links {
  /** Resolves with false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
