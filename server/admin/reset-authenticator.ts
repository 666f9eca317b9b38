import { removeAuthenticator } from '../src/accounts/authenticator';
import { endSignIns } from '../src/accounts/sign-ins';
import { forgiveCodeGuesses } from '../src/accounts/throttle';
import { lockUser } from '../src/accounts/work';
import { asSystem } from '../src/context';
import type { Account } from '../src/ports/directory';
import { type AdminCommand, withServices } from './command';

function requireSingleAccount([account, ...others]: Account[]): Account {
  if (!account) throw new Error('There is no such user.');
  if (others.length === 0) return account;
  const choices = [account, ...others].map(
    ({ orgId, organisationName }) => `  ${orgId}  ${JSON.stringify(organisationName)}`,
  );
  throw new Error(["That address is a user of several organisations. Add one's id:", ...choices].join('\n'));
}

export const resetAuthenticator: AdminCommand = {
  takes: ['EMAIL', '[ORGANISATION_ID]'],
  summary: 'Remove the authenticator app of a user whom no admin can help, and end their sign-ins',
  run: (settings, email, organisationId) =>
    withServices(settings, async (services) => {
      const accounts = await services.store.directory.accountsOf(email.trim().toLowerCase());
      const { orgId, userId } = requireSingleAccount(
        accounts.filter((account) => !organisationId || account.orgId === organisationId),
      );
      await asSystem(services, orgId, async (work) => {
        const user = await lockUser(work, userId);
        if (!user.hasAuthenticator) throw new Error('That user has no authenticator app.');
        await removeAuthenticator(work, user);
        await endSignIns(work, userId, { reason: "The server's operator reset the authenticator app" });
      });
      await forgiveCodeGuesses(services, userId);
      console.log('The authenticator app is removed. The user is told by e-mail, and signs in with their password.');
    }),
};
