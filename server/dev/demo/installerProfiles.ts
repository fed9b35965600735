import type { AccountState } from '../../src/models/User.js';

type ProfileRow = [
  fullName: string,
  regionId: string,
  approvedCount: number,
  accountState?: AccountState,
];

/** Invented people. The first seven are described in logins.json. */
const PROFILE_ROWS: ProfileRow[] = [
  ['Aziz Karimov', 'UZ-NG', 38],
  ['Jasur Toshev', 'UZ-NG', 52],
  ['Bekzod Umarov', 'UZ-NG', 19],
  ['Doniyor Ergashev', 'UZ-SU', 0],
  ['Sherzod Mahmudov', 'UZ-TK', 0, 'pending'],
  ['Anvar Sobirov', 'UZ-BU', 0, 'rejected'],
  ['Ilhom Rasulov', 'UZ-SA', 2, 'blocked'],
  ['Sardor Nazarov', 'UZ-TK', 22],
  ['Otabek Yusupov', 'UZ-NG', 11],
  ['Rustam Aliyev', 'UZ-NG', 8],
  ['Farhod Qodirov', 'UZ-NG', 8],
  ['Ulug‘bek Mirzayev', 'UZ-NG', 5],
  ['Sanjar Hakimov', 'UZ-TK', 9],
  ['Javohir To‘xtayev', 'UZ-TK', 6],
  ['Akmal G‘aniyev', 'UZ-TK', 4],
  ['Shohruh Abdullayev', 'UZ-SA', 7],
  ['Murod Xolmatov', 'UZ-SA', 4],
  ['Nodir Jo‘rayev', 'UZ-FA', 6],
  ['Baxtiyor Ismoilov', 'UZ-FA', 3],
  ['Elyor Saidov', 'UZ-AN', 5],
  ['Komil Tursunov', 'UZ-AN', 2],
  ['Zafar Normatov', 'UZ-BU', 3],
  ['Ravshan Bobojonov', 'UZ-XO', 3],
  ['Timur Allamuratov', 'UZ-QR', 2],
  ['Laziz Hamroyev', 'UZ-QA', 2],
  ['Oybek Sultonov', 'UZ-TO', 2],
  ['Mansur Egamberdiyev', 'UZ-JI', 1],
  ['Husan Po‘latov', 'UZ-FA', 0, 'pending'],
  ['Diyor Rahmonov', 'UZ-NW', 0, 'pending'],
  ['Abror Yo‘ldoshev', 'UZ-NG', 0, 'pending'],
];

export const INSTALLER_PROFILES = PROFILE_ROWS.map(
  ([fullName, regionId, approvedCount, accountState = 'active'], index) => ({
    fullName,
    regionId,
    approvedCount,
    accountState,
    phone: `+998${901_000_001 + index}`,
  }),
);

export type InstallerProfile = (typeof INSTALLER_PROFILES)[number];
