import { Argument, Command, InvalidArgumentError, program } from 'commander';
import { addDays } from 'date-fns/addDays';
import { createAccountDeleter } from '../accounts/createAccountDeleter.ts';
import { exportUserData } from '../accounts/exportUserData.ts';
import { type PaidTier, paidTierSchema } from '../accounts/profileSchema.ts';
import { createProfileService } from '../accounts/profileService.ts';
import { createUserStore, type User } from '../accounts/userStore.ts';
import { readIdentitySettings } from '../auth/providers/identitySettings.ts';
import { createEntitlementStore } from '../billing/entitlementStore.ts';
import { getSystemTime } from '../clock.ts';
import { openDatabase } from '../database/openDatabase.ts';
import type { StoreDependencies } from '../dependencies.ts';
import { createLogger } from '../logger.ts';
import { requireExistingDataDirectory } from './requireDataDirectory.ts';

function parseCount(value: string): number {
  if (!/^\d{1,5}$/.test(value)) {
    throw new InvalidArgumentError('Expected an integer from 0 to 99999.');
  }
  return Number(value);
}

/** Exits with an error unless `idOrEmail` matches exactly one user. */
function requireUser(idOrEmail: string): { user: User; dependencies: StoreDependencies } {
  const appDatabase = openDatabase(requireExistingDataDirectory(), 'app');
  const dependencies = { appDatabase, clock: getSystemTime };
  const users = createUserStore(dependencies);
  const key = idOrEmail.trim().toLowerCase();

  const matches = users.listUsersByEmail(key);
  if (matches.length > 1) {
    const ids = matches.map(({ id, authProvider }) => `${id} (${authProvider})`).join(', ');
    program.error(`error: ${matches.length} users have the email ${key}; pass an id: ${ids}`);
  }
  const user =
    matches[0] ??
    users.findUserById(key) ??
    program.error(`error: no user has the id or email ${key}`);
  return { user, dependencies };
}

function printJson(value: object): void {
  console.log(JSON.stringify(value, null, 2));
}

function printUser(dependencies: StoreDependencies, user: User): void {
  const profile = createProfileService(createEntitlementStore(dependencies)).getProfile(user);
  printJson({ ...profile, createdAt: user.createdAt });
}

function createUserCommand(name: string, description: string): Command {
  return new Command(name).description(description).argument('<user>', 'an id or email address');
}

export function createSupportCommands(): Command[] {
  return [
    createUserCommand('show-user', "print a user's profile, tier and quota").action(
      (idOrEmail: string) => {
        const { user, dependencies } = requireUser(idOrEmail);
        printUser(dependencies, user);
      },
    ),

    createUserCommand('set-free-limit', "set a user's total of free searches")
      .argument('<limit>', 'includes the searches already used', parseCount)
      .action((idOrEmail: string, freeSearchLimit: number) => {
        const { user, dependencies } = requireUser(idOrEmail);
        createUserStore(dependencies).updateUser(user.id, { freeSearchLimit });
        printUser(dependencies, { ...user, freeSearchLimit });
      }),

    createUserCommand('grant-tier', 'grant a paid tier, replacing an earlier grant')
      .addArgument(new Argument('<tier>').choices(paidTierSchema.options))
      .option('--days <count>', 'without it, the grant never expires', parseCount)
      .action((idOrEmail: string, tier: PaidTier, { days }: { days?: number }) => {
        const { user, dependencies } = requireUser(idOrEmail);
        const expiresAt = days === undefined ? null : addDays(dependencies.clock(), days);
        createEntitlementStore(dependencies).grantTier(user.id, tier, expiresAt);
        printUser(dependencies, user);
      }),

    createUserCommand('revoke-tier', 'remove a granted tier').action((idOrEmail: string) => {
      const { user, dependencies } = requireUser(idOrEmail);
      if (!createEntitlementStore(dependencies).revokeTier(user.id)) {
        program.error(`error: user ${user.id} has no grant; only its store ends a subscription`);
      }
      printUser(dependencies, user);
    }),

    createUserCommand('export-user', "print a user's data as JSON").action((idOrEmail: string) => {
      const { user, dependencies } = requireUser(idOrEmail);
      printJson(exportUserData(dependencies.appDatabase, user.id));
    }),

    createUserCommand('delete-user', "delete a user's data and revoke their Apple tokens")
      .requiredOption('--yes', 'confirms that the deletion cannot be undone')
      .action(async (idOrEmail: string) => {
        const { user, dependencies } = requireUser(idOrEmail);
        const deleteAccount = createAccountDeleter({
          ...dependencies,
          identity: readIdentitySettings(process.env),
          logger: createLogger('error', process.stderr),
        });
        await deleteAccount(user.id);
        console.log(`${user.id}: deleted`);
      }),
  ];
}
