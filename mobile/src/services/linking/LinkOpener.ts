export interface LinkOpener {
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<unknown>;
  openSettings(): Promise<void>;
}
