export * from './serverClock';
export * from './timezone';
export * from './useCurrentMinute';
