import { importFile } from '../imports';
import { acknowledge, approvedPolicy } from '../policies';
import { aComplaint, aConflict, anImprovement, anIncident, anObligation, aRisk, aTask, files } from '../samples';
import { waitUntil } from '../wait';
import { aClearance, aRiskAssessedPosition, aWorker } from '../workers';

/** Creates at least one record in every register, with past versions, child rows, files, an import and a deletion. */
export async function seedRecords(provider) {
  const { admin, compliance, staff, auditor } = provider;

  const photo = await staff.upload({ ...files.png, fileName: 'Ảnh nhà bếp 厨房.png' });
  const incident = await staff.create('/incidents', anIncident({ reportable: true, documentIds: [photo.id] }));
  await staff.create(`/incidents/${incident.id}/follow-ups`, { text: 'She said "I feel better".\nNo bruising. 🙂' });
  await compliance.change(`/incidents/${incident.id}`, { status: 'under_investigation' });
  await compliance.create(`/incidents/${incident.id}/notes`, { text: 'The floor had just been mopped.' });
  await staff.create('/complaints', aComplaint({ concernsUserIds: [compliance.id] }));
  await admin.change('/organisation', { complaintPageEnabled: true });

  const evidence = await compliance.upload();
  await compliance.create('/obligations', anObligation({ evidenceIds: [evidence.id] }));
  await acknowledge(staff, await approvedPolicy(provider));

  const risk = await compliance.create('/risks', aRisk());
  await compliance.change(`/risks/${risk.id}`, { likelihood: 2 });
  const duplicateRisk = await compliance.create('/risks', aRisk());
  await compliance.delete(`/risks/${duplicateRisk.id}`).expect(200);
  await importFile(compliance, 'risks', 'Ref,Risk,Likelihood,Consequence,Colour\nR-7,Bushfire,2,5,Amber');
  await waitUntil(async () => (await compliance.read('/risks', { q: 'Bushfire' })).items.length > 0);

  const task = await compliance.create('/tasks', aTask(staff, { repeat: 'monthly' }));
  await staff.change(`/tasks/${task.id}`, { status: 'done' });

  await admin.create('/positions', aRiskAssessedPosition());
  await compliance.create('/workers', aWorker({ credentials: [aClearance()] }));
  await compliance.create('/improvements', anImprovement());
  await compliance.create('/conflicts', aConflict());
  await auditor.create('/deletion-requests');
}
