import { anEmail } from '../accounts';
import { approvedPolicy } from '../policies';
import { aComplaint, aConflict, anImprovement, anIncident, anObligation, aRisk, aTask, files } from '../samples';
import { anOfficePosition, aWorker } from '../workers';

let positionCount = 0;

const bodyBuilders = {
  complaints: () => aComplaint(),
  conflicts: () => aConflict(),
  'deletion-requests': () => ({}),
  documents: () => ({ fileName: files.pdf.fileName, mimeType: files.pdf.mimeType, sizeBytes: files.pdf.bytes.length }),
  improvements: () => anImprovement(),
  incidents: () => anIncident({ reportable: true }),
  obligations: () => anObligation(),
  policies: async (_org, author) => ({
    title: 'Privacy policy',
    documentId: (await author.upload()).id,
    nextReviewDate: '2099-06-30',
  }),
  positions: () => anOfficePosition({ title: `Bookkeeper ${++positionCount}` }),
  risks: () => aRisk(),
  tasks: (org) => aTask(org.staff, { repeat: 'monthly' }),
  users: () => ({ email: anEmail(), role: 'auditor' }),
  workers: () =>
    aWorker({
      checklist: [{ item: 'Orientation module' }],
      credentials: [{ kind: 'First aid', expiresAt: '2027-01-20' }],
    }),
};

/** A valid body for `POST /<name>` from `author`. */
export const buildBody = (org, name, author = org.admin) => bodyBuilders[name](org, author);

export const createRecord = async (org, name, author = org.admin) =>
  author.create(`/${name}`, await buildBody(org, name, author));

/** A new worker record linked to `user`. A user can have only one, so any earlier one is deleted. */
export async function createLinkedWorker(org, user) {
  const { items } = await org.admin.read('/workers', { userId: user.id });
  for (const { id } of items) await org.admin.delete(`/workers/${id}`);
  return org.admin.create('/workers', { ...bodyBuilders.workers(), userId: user.id });
}

/** A record that `org.staff` can see, if staff can see any in that register. */
export function createStaffRecord(org, name) {
  if (name === 'policies') return approvedPolicy(org);
  if (name === 'workers') return createLinkedWorker(org, org.staff);
  if (name === 'documents') return createAttachedDocument(org);
  const isSentByStaff = ['incidents', 'complaints', 'deletion-requests'].includes(name);
  return createRecord(org, name, isSentByStaff ? org.staff : org.admin);
}

async function createAttachedDocument({ staff }) {
  const document = await staff.upload();
  await staff.create('/complaints', aComplaint({ documentIds: [document.id] }));
  return document;
}
