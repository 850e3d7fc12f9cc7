export {expect} from '@playwright/test';

export {readData} from '../../src/shared/api/client';
export {test} from './fixtures';
export type {Phone} from './Phone';
export {createUniqueEmail, type Player} from './player';
export * from './touch';
