import { expoSqliteDriver } from '../../../src/services/native/expoSqliteDriver';

const mockStatement = {
  executeForRawResultAsync: jest.fn(),
  finalizeAsync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement }),
}));

beforeEach(() => {
  mockStatement.finalizeAsync.mockClear();
  mockStatement.executeForRawResultAsync.mockImplementation(
    async parameters => ({
      // As in expo-sqlite, the rows are read lazily from the open statement.
      getAllAsync: async () => {
        await Promise.resolve();
        if (mockStatement.finalizeAsync.mock.calls.length > 0) {
          throw new Error('Access to closed resource');
        }
        return [parameters];
      },
    }),
  );
});

test('reads the rows before it finalizes the statement', async () => {
  const connection = await expoSqliteDriver.openDatabase('user.db');

  const rows = await connection.execute('SELECT ?, ?', ['a', null]);

  expect(rows).toEqual([['a', null]]);
  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('finalizes a statement that fails', async () => {
  const connection = await expoSqliteDriver.openDatabase('user.db');
  mockStatement.executeForRawResultAsync.mockRejectedValue(
    new Error('UNIQUE constraint failed'),
  );

  await expect(
    connection.execute('INSERT INTO notes VALUES (1)', []),
  ).rejects.toThrow('UNIQUE');

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});
