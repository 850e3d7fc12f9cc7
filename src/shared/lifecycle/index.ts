export * from './useIsForeground';
export * from './useIsOnline';
