import { type Finding, findingNoun, type Outcome, wordPlace } from '@compliance/domain/integrity/check';
import { counted, formatCount } from '@compliance/domain/records/wording';
import { loadAhead } from '../records/prefetch';
import type { Parts } from '../services';
import { examine } from './examine';
import { examinePack } from './pack';

type Print = (line: string) => void;

/** Operators are given ids, which they can look up, and no record's content. */
const lineFor = (finding: Finding) => {
  const title = finding.recordId && `${finding.register} ${finding.recordId}`;
  return title || finding.seq !== undefined
    ? `  ${wordPlace({ ...finding, title })}: ${finding.problem}`
    : `  ${finding.problem}`;
};

function tell(
  print: Print,
  subject: string,
  { findings, findingCount }: Omit<Outcome, 'head'>,
  ifSound: string,
): boolean {
  print(`${subject}: ${findingCount === 0 ? ifSound : `${counted(findingCount, findingNoun)} found.`}`);
  for (const finding of findings) print(lineFor(finding));
  if (findingCount > findings.length) print(`  ${formatCount(findingCount - findings.length)} more are not listed.`);
  return findingCount === 0;
}

/** Checks two organisations at a time, because a small one spends half of its time waiting for the database. */
async function verifyOrganisations(parts: Parts, orgIds: readonly string[], print: Print): Promise<boolean> {
  let isIntact = true;
  const outcomes = loadAhead(orgIds, 1, async (orgId) => ({ orgId, ...(await examine(parts, orgId)) }));
  for await (const { orgId, head, ...outcome } of outcomes) {
    const successMessage = `no problems found. The log ends at entry ${head?.seq}, link ${head?.link}.`;
    isIntact = tell(print, `Organisation ${orgId}`, outcome, successMessage) && isIntact;
  }
  return isIntact;
}

/** Checks every organisation, or a pack and the organisation that it came from. Answers whether all is sound. */
export async function verify(parts: Parts, print: Print, file?: string): Promise<boolean> {
  const orgIds = await parts.store.directory.organisationIds();
  if (file === undefined) {
    if (orgIds.length === 0) print('This database has no organisations.');
    return verifyOrganisations(parts, orgIds, print);
  }
  const { about, ...outcome } = await examinePack(parts.store, file).catch((error: Error) => {
    throw new Error(`${file} could not be checked as an audit pack. ${error.message}`);
  });
  if (!orgIds.includes(about.orgId))
    throw new Error(`The pack is from organisation ${about.orgId}, which is not in this database.`);
  const packIsSound = tell(
    print,
    `Pack ${about.exportId}`,
    outcome,
    `it is unaltered, and the log up to entry ${about.chainHead.seq} is as it was when the pack was made.`,
  );
  return (await verifyOrganisations(parts, [about.orgId], print)) && packIsSound;
}
