import Sqlite from 'better-sqlite3';

/** Real SQLite behind the app's driver interface. `connection` is there for tests to look inside. */
export function openSqlite(path = ':memory:') {
  const connection = new Sqlite(path);
  // As in expo-sqlite, foreign keys are off until the app turns them on.
  connection.pragma('foreign_keys = OFF');
  // Nor does expo-sqlite use the defensive mode, which ignores some pragmas.
  connection.unsafeMode();
  return {
    connection,
    exec: async (statements) => void connection.exec(statements),
    run: async (statement, params = []) => connection.prepare(statement).run(params),
    all: async (query, params = []) => connection.prepare(query).all(params),
    one: async (query, params = []) => connection.prepare(query).get(params),
  };
}
