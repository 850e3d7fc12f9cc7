/** Spread into a query's options to keep its result on the device for an offline start. */
export const persistedQueryOptions = {
  meta: {isPersisted: true},
  gcTime: Infinity,
} as const;
