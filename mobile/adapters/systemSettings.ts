export interface SystemSettingsAdapter {
  /** Opens the app's page in the phone's settings, where a denied permission can be granted. */
  openSettings: () => Promise<void>;
}
