import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../../../shared/services';
import {type ProductList, sortProducts} from '../model/plans';

/** The store's plans in display order. It fails while the store has none to sell. */
export function useProductsQuery(): UseQueryResult<ProductList> {
  const {billing} = useServices();
  return useQuery({
    queryKey: ['products'],
    queryFn: async () => sortProducts(await billing.getProducts()),
  });
}
