import { expect, it } from 'vitest';
import { calculateBonus, splitBonus } from '../../src/services/catalogue/bonus.js';

it.each([
  [100_000, 0, 0, 100_000],
  [100_000, 20, 10, 130_000],
  [33_335, 10, 0, 36_669],
  [33_334, 10, 0, 36_667],
  [1_000_000_000, 20, 15, 1_350_000_000],
])(
  'turns base %i with status %i and promo %i into %i',
  (bonusBase, statusPct, promoPct, expectedBonus) => {
    expect(calculateBonus({ bonusBase, statusPct, promoPct })).toBe(expectedBonus);
  },
);

it('splits a rounded total into lines that add up', () => {
  expect(splitBonus({ bonusBase: 33_335, statusPct: 10, bonusTotal: 40_002 })).toEqual({
    statusBonusUzs: 3_334,
    promoBonusUzs: 3_333,
  });
});
