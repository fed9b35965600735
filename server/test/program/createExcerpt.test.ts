import { expect, it } from 'vitest';
import { createExcerpt } from '../../src/services/news/createExcerpt.js';

it.each([
  ['## Shartlar\n\n- **Premium** seriyasi\n- _10%_ bonus', 'Premium seriyasi 10% bonus'],
  ['![Sxema](/api/v1/files/1)\n> [Qo‘ng‘iroq](tel:+998712000000) qiling', 'Qo‘ng‘iroq qiling'],
  [
    'O`rnatish va to`lov: 2 * 3 * 4, @mohir_usta_bot',
    'O`rnatish va to`lov: 2 * 3 * 4, @mohir_usta_bot',
  ],
  ['<script>alert(1)</script>', '<script>alert(1)</script>'],
])('reduces %j to plain text', (bodyMd, expectedExcerpt) => {
  expect(createExcerpt(bodyMd)).toBe(expectedExcerpt);
});

it('does not split a surrogate pair', () => {
  expect(createExcerpt(`a${'🔥'.repeat(200)}`).isWellFormed()).toBe(true);
});
