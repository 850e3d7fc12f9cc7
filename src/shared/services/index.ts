export type * from './appleSignIn';
export type * from './billing';
export type * from './device';
export * from './network';
export type * from './pickers';
export type * from './push';
export * from './services';
export type * from './storage';
export * from './useSharedFileDeletion';
