import { canOpenURL, openSettings, openURL } from 'expo-linking';
import type { LinkOpener } from './LinkOpener';

export const expoLinkOpener: LinkOpener = {
  canOpenUrl: canOpenURL,
  openUrl: openURL,
  openSettings,
};
