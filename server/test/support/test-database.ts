import { inject } from 'vitest';
import { createTemporaryDatabase } from '../../dev/local-database.ts';

/** Copies the database that the global setup has migrated. The caller drops the copy. */
export const createTestDatabase = () =>
  createTemporaryDatabase(inject('templateDatabaseName'));
