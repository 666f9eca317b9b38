import { everything, isNot } from '@compliance/domain/records/filter';
import type { Row, Table } from '@compliance/domain/records/register';
import { mail } from '../mail/mail';
import type { Store } from '../ports/store';
import { seal, unseal } from '../sealing';
import { authenticators } from './authenticator';
import { signIns } from './sign-ins';

type SealedRow = Row & { sealed: string | null };

const sealedTables: readonly Table<SealedRow>[] = [authenticators, mail];

function openedWith(key: string, { id, sealed }: SealedRow): string | undefined {
  try {
    return unseal(key, id, sealed ?? '');
  } catch {
    return undefined;
  }
}

/**
 * Moves what is stored under one SECRET_KEY to another: authenticator secrets, and the codes in waiting mail. It ends
 * every sign-in, whose tokens the old key signed. It is safe to run again, and leaves alone what neither key opens.
 */
export async function changeSecretKey(store: Store, oldKey: string, newKey: string) {
  const counts = { moved: 0, unreadable: 0 };
  for (const orgId of await store.directory.organisationIds()) {
    await store.transaction(
      orgId,
      async (tx) => {
        for (const table of sealedTables) {
          const found = await tx.find(table, { where: isNot('sealed', null), lock: true });
          const stale = found.filter((row) => !openedWith(newKey, row));
          const moved = stale.flatMap((row) => {
            const secret = openedWith(oldKey, row);
            return secret ? { ...row, sealed: seal(newKey, row.id, secret) } : [];
          });
          await tx.put(table, moved);
          counts.moved += moved.length;
          counts.unreadable += stale.length - moved.length;
        }
        await tx.remove(signIns, everything);
      },
      { long: true },
    );
  }
  return counts;
}
