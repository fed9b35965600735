/** SVG geometry of the mark: a water drop with a check. */
export const BRAND_MARK = {
  viewBox: '0 0 48 48',
  dropPath: 'M24 2C24 2 7 19.5 7 30a17 16 0 0 0 34 0C41 19.5 24 2 24 2z',
  checkPath: 'M16 30.5l6 6 11-12',
  checkWidth: 4.5,
};
