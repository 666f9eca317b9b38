import { complaints } from '@compliance/domain/complaints/complaint';
import type { PublicComplaintInput } from '@compliance/domain/complaints/inputs';
import { and, is } from '@compliance/domain/records/filter';
import { beforeSignIn } from '../accounts/work';
import { receiveComplaint } from '../complaints/commands';
import type { Reader } from '../ports/store';
import { idFor } from '../records/ids';
import type { Services } from '../services';
import { enforceRateLimit } from './rate-limit';

interface Submission {
  orgId: string;
  ip: string;
  /** Random for each rendering of the empty form. */
  formId: string;
  input: PublicComplaintInput;
}

async function findReference(tx: Reader, clientId: string): Promise<string | undefined> {
  const where = and(is('clientId', clientId), is('reporterId', null));
  return (await tx.find(complaints, { where, fields: ['reference'] }))[0]?.reference;
}

/** Stores a complaint from the public page and returns its reference. A repeated submission returns the same one. */
export async function submitPublicComplaint(
  services: Services,
  { orgId, ip, formId, input }: Submission,
): Promise<string> {
  // Includes `input`, so that a sender who goes back and writes something else creates a second complaint.
  const clientId = idFor(orgId, JSON.stringify([formId, input]));
  const existingReference = await services.store.transaction(orgId, (tx) => findReference(tx, clientId));
  if (existingReference) return existingReference;
  await enforceRateLimit(services, orgId, ip);

  return beforeSignIn(services, orgId, async (work) => {
    await work.tx.lock(`${complaints.name}/${clientId}`);
    const concurrentReference = await findReference(work.tx, clientId);
    if (concurrentReference) return concurrentReference;
    const complainantKind = input.complainantKind ?? (input.complainantName ? 'Member of the public' : 'Anonymous');
    const complaint = await receiveComplaint(
      { ...work, source: 'public' },
      { ...input, complainantKind, clientId, channel: 'written', receivedAt: work.now },
    );
    return complaint.reference;
  });
}
