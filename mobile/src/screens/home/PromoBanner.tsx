import type { ReactNode } from 'react';
import { useProducts, usePromos } from '../../api/catalogue';
import { PromoCard } from '../../components/PromoCard';

/** Loading the products here also caches the catalogue that the Scan form needs offline. */
export function PromoBanner(): ReactNode {
  const highestPromo = usePromos().data?.[0];
  const products = useProducts().data;
  return highestPromo && products && <PromoCard promo={highestPromo} products={products} />;
}
