export * from './serverClock';
export * from './timezone';
