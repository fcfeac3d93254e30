import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabaseOpener } from './createDatabaseOpener';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));

beforeEach(() => openDatabaseAsync.mockClear());

test('a later call returns the same database', async () => {
  const openDatabase = createDatabaseOpener();
  expect(await openDatabase()).toBe(await openDatabase());
});

test('concurrent calls open the file once', async () => {
  const openDatabase = createDatabaseOpener();
  await Promise.all([openDatabase(), openDatabase()]);
  expect(openDatabaseAsync.mock.calls).toEqual([['passweg.db']]);
});

test('a call after a failed open opens the file again', async () => {
  const openDatabase = createDatabaseOpener();
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(openDatabase()).rejects.toThrow('disk I/O error');
  await expect(openDatabase()).resolves.toBeDefined();
});
