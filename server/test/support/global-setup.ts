import {
  createTemporaryDatabase,
  dropDatabaseCopies,
} from '../../dev/local-database.ts';
import { compileEntryPoints } from './entry-points.ts';

/** Migrates one database and compiles the programs for all test files. Returns the teardown. */
export default async function setUpTestRun(project) {
  const template = await createTemporaryDatabase();
  // PostgreSQL copies only a database that has no connections.
  await template.pool.end();
  const entryPoints = await compileEntryPoints();

  project.provide('templateDatabaseName', template.name);
  project.provide('serverPath', entryPoints.serverPath);
  project.provide('operatorPath', entryPoints.operatorPath);

  return async () => {
    await entryPoints.removeFiles();
    // A file whose tests are all skipped runs no afterAll hook, so its copy remains.
    await dropDatabaseCopies(template.name);
    await template.drop();
  };
}
