export * from './environment';
export * from './interactions';
export * from './navigationStates';
export * from './renderApp';
