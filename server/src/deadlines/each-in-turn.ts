/** Visits one organisation at a time. One that fails holds up no other, and fails the job once all have had their turn. */
export async function eachInTurn(orgIds: readonly string[], visit: (orgId: string) => Promise<void>): Promise<void> {
  const failures: unknown[] = [];
  for (const orgId of orgIds) await visit(orgId).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}
