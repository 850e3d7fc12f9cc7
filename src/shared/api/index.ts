export * from './ApiError';
export * from './client';
export * from './persistedQuery';
export type * from './schema.gen';
export * from './transport';
