import type { LinkOpener } from '../../src/services/linking/LinkOpener';

/** The previewed phone has Yandex Navigator and 2GIS, unless `?navigators=` lists other schemes. */
const navigatorSchemes =
  new URLSearchParams(window.location.search).get('navigators') ?? 'yandexnavi,dgis';
const INSTALLED_SCHEMES = ['tel', 'https', ...navigatorSchemes.split(',')];

export const fakeLinkOpener: LinkOpener = {
  canOpenUrl: async (url) => INSTALLED_SCHEMES.some((scheme) => url.startsWith(`${scheme}:`)),
  openUrl: async (url) => console.info(`Opened URL: ${url}`),
  openSettings: async () => console.info('Opened the system settings'),
};
