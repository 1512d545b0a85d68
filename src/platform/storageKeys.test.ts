import { FakeStorage } from '../../test/fakes/FakeStorage';
import {
  DRAW_COMMITMENTS_KEY_PREFIX,
  eraseAccountStorage,
  LANGUAGE_KEY,
  USER_ID_KEY,
} from './storageKeys';

it('erases everything except the language and the draw commitments', async () => {
  const storage = new FakeStorage();
  const retainedKeys = [LANGUAGE_KEY, `${DRAW_COMMITMENTS_KEY_PREFIX}group`];
  [...retainedKeys, USER_ID_KEY, 'addedByAnotherFeature'].forEach((key) =>
    storage.items.set(key, 'value'),
  );

  await eraseAccountStorage(storage);

  expect(await storage.getAllKeys()).toEqual(retainedKeys);
});
