export * from './localDate';
export * from './serverClock';
export * from './timezone';
export * from './useCurrentMinute';
export * from './wallClock';
