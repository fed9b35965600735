import { createProduct } from '../../../test/factories';
import { findProductBySerial, normalizeSerial } from './serial';

it.each(['pr80a2604417', ' PR80-A 2604–417 ', 'РR80А2604417'])('normalises "%s"', (text) => {
  expect(normalizeSerial(text)).toBe('PR80A2604417');
});

it('selects the product with the longest matching prefix', () => {
  const products = ['PR', 'PR100', 'PR10'].map((serialPrefix) => createProduct({ serialPrefix }));

  expect(findProductBySerial(products, 'PR100A260441').serialPrefix).toBe('PR100');
});
