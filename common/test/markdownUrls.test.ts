import { expect, it } from 'vitest';
import { isOpenableLink, isUploadedFileUrl } from '../src/markdownUrls';

const FILE_URL = '/api/v1/files/0b9f6c1e-5d0a-4c57-9a53-2f6d8e7a1c34';

it.each([
  ['https://example.com/katalog', true],
  ['HTTPS://example.com', true],
  ['tel:+998712000000', true],
  ['http://example.com', false],
  ['javascript:alert(1)', false],
  ['intent://scan#https://example.com', false],
  ['//example.com', false],
  [undefined, false],
])('isOpenableLink(%j) is %s', (url, expectedResult) => {
  expect(isOpenableLink(url)).toBe(expectedResult);
});

it.each([
  [FILE_URL, true],
  [`https://example.com${FILE_URL}`, false],
  [`//example.com${FILE_URL}`, false],
  [`@example.com${FILE_URL}`, false],
  ['/api/v1/files/../me', false],
])('isUploadedFileUrl(%j) is %s', (url, expectedResult) => {
  expect(isUploadedFileUrl(url)).toBe(expectedResult);
});
