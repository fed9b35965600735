import { AsyncLocalStorage } from 'node:async_hooks';
import { Sequelize, Transaction } from 'sequelize';
import { sequelize } from './sequelize.js';

const namespaceStorage = new AsyncLocalStorage<Map<string, unknown>>();
const commitCallbackStorage = new AsyncLocalStorage<(() => void)[]>();

// With this namespace, every query inside `runInTransaction` joins that transaction.
Sequelize.useCLS({
  run: (callback: () => void) => namespaceStorage.run(new Map(), callback),
  get: (key: string) => namespaceStorage.getStore()?.get(key),
  set: (key: string, value: unknown) => namespaceStorage.getStore()?.set(key, value),
  bind: AsyncLocalStorage.bind,
});

/** READ COMMITTED lets a statement that follows a row lock see the previous lock holder's writes. */
export async function runInTransaction<Result>(callback: () => Promise<Result>): Promise<Result> {
  if (commitCallbackStorage.getStore()) {
    throw new Error('runInTransaction must not be nested: it would use a second connection');
  }
  const commitCallbacks: (() => void)[] = [];
  const result = await sequelize.transaction(
    { isolationLevel: Transaction.ISOLATION_LEVELS.READ_COMMITTED },
    () => commitCallbackStorage.run(commitCallbacks, callback),
  );
  for (const commitCallback of commitCallbacks) commitCallback();
  return result;
}

/** Sequelize's own `afterCommit` hook also runs when COMMIT fails; this callback does not. */
export function runAfterCommit(callback: () => void): void {
  const commitCallbacks = commitCallbackStorage.getStore();
  if (!commitCallbacks) throw new Error('runAfterCommit requires an open runInTransaction');
  commitCallbacks.push(callback);
}
