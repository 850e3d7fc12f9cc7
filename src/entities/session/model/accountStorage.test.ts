import {MemoryStorage} from '../../../../dev/fakes/storage';
import {createAccountStorage} from './accountStorage';

function setUp() {
  const storage = new MemoryStorage();
  return {
    mayaStorage: createAccountStorage(storage, 'maya'),
    leoStorage: createAccountStorage(storage, 'leo'),
  };
}

it('hides a key from other users', async () => {
  const {mayaStorage, leoStorage} = setUp();

  await mayaStorage.setItem('queue', 'value');

  expect(await leoStorage.getItem('queue')).toBeNull();
});

it('erases the keys of one user only', async () => {
  const {mayaStorage, leoStorage} = setUp();
  await mayaStorage.setItem('queue', 'maya');
  await leoStorage.setItem('queue', 'leo');

  await mayaStorage.eraseAll();

  expect(await mayaStorage.getItem('queue')).toBeNull();
  expect(await leoStorage.getItem('queue')).toBe('leo');
});

it('rejects a write after the erasure', async () => {
  const {mayaStorage} = setUp();

  await mayaStorage.eraseAll();

  await expect(mayaStorage.setItem('queue', 'late')).rejects.toThrow('erased');
});
