import {useCallback, useEffect} from 'react';
import type {Product} from '../../services/billing';
import {useServices} from '../../services/context';
import {useStoreRequest} from './useStoreRequest';

interface ProductsState {
  /** Empty while loading, and when the store is unreachable or offers nothing. */
  products: Product[];
  isLoading: boolean;
  loadProducts(): void;
}

export function useProducts(): ProductsState {
  const {billing} = useServices();
  const {state: products, startRequest} = useStoreRequest<Product[] | null>(
    null,
  );
  const loadProducts = useCallback(() => {
    startRequest({
      run: () => billing.getProducts(),
      running: null,
      timedOut: [],
      failed: [],
    });
  }, [billing, startRequest]);
  useEffect(loadProducts, [loadProducts]);
  return {products: products ?? [], isLoading: products === null, loadProducts};
}
