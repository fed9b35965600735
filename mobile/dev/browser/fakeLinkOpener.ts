import type { LinkOpener } from '../../src/services/linking/LinkOpener';

/** The previewed phone has a dialler, a browser, Yandex Navigator and 2GIS. */
const INSTALLED_SCHEMES = ['tel:', 'https:', 'yandexnavi:', 'dgis:'];

export const fakeLinkOpener: LinkOpener = {
  canOpenUrl: async (url) => INSTALLED_SCHEMES.some((scheme) => url.startsWith(scheme)),
  openUrl: async (url) => console.info(`Opened URL: ${url}`),
  openSettings: async () => console.info('Opened the system settings'),
};
