import { onTestFinished } from 'vitest';
import { createUserStore } from '../../src/accounts/userStore.ts';
import { createSessionStore } from '../../src/auth/sessionStore.ts';
import { openReportDependencies } from '../../src/openReportDependencies.ts';
import { createTemporaryDirectory } from './createTemporaryDirectory.ts';
import { COMET_VIN, importVpicDump } from './vpicDump.ts';

export function buildCometVin(serialNumber: number) {
  return `${COMET_VIN.slice(0, 11)}${String(serialNumber).padStart(6, '0')}`;
}

/** Opens both databases until the current test finishes, or until `closeDatabases` is called. */
export function openDataDirectory(dataDirectory: string) {
  const dependencies = openReportDependencies(dataDirectory);
  function closeDatabases() {
    dependencies.appDatabase.$client.close();
    dependencies.catalog.$client.close();
  }
  onTestFinished(closeDatabases);
  return { ...dependencies, closeDatabases };
}

/** Returns closed databases that decode the Acme Comet and hold one signed-in user. */
export async function createDataDirectory() {
  const dataDirectory = createTemporaryDirectory();
  const dependencies = openDataDirectory(dataDirectory);
  await importVpicDump(dependencies.catalog);
  const users = createUserStore(dependencies);
  const user = users.createUser({ provider: 'email', subject: 'a@example.com' }, 'a@example.com');
  users.updateUser(user.id, { freeSearchLimit: 99_999 });
  const sessionToken = createSessionStore(dependencies).createSession(user.id);
  dependencies.closeDatabases();
  return { dataDirectory, sessionToken };
}
