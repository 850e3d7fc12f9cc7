export * from './environment';
export * from './navigationStates';
export * from './renderApp';
