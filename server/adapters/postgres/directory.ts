import type { Account, ComplaintPage, Directory, Tally } from '../../src/ports/directory';
import { namesOf } from './names';
import type { Run } from './session';

/** Each question is a function of the owner's, since the request role can see no organisation but the one it has set. */
export function postgresDirectory(run: Run): Directory {
  const rowsOf = <R>(name: string, values: unknown[], columns = '*') =>
    run<R>(`SELECT ${columns} FROM ${name}(${values.map((_, index) => `$${index + 1}`)}) answer`, values);
  const answersOf = async <T>(name: string, values: unknown[]) =>
    (await rowsOf<{ answer: T }>(name, values, 'answer')).map(({ answer }) => answer);
  const asking =
    <T>(name: string) =>
    async (...values: unknown[]) =>
      (await answersOf<T>(name, values))[0] as T;

  return {
    organisationIds: () => answersOf('organisation_ids', []),
    organisationsWithAlarms: (now) => answersOf('organisations_with_alarms', [now]),
    organisationsAwaitingMorning: (now) => answersOf('organisations_awaiting_morning', [now]),
    findOrganisationsWithStalledRuns: (table, cutoff) =>
      answersOf('find_organisations_with_stalled_runs', [namesOf(table).table, cutoff]),
    accountsOf: (email) => rowsOf<Account>('accounts_of', [email]),
    organisationOfCode: asking('organisation_of_code'),
    findComplaintPage: async (code) => (await rowsOf<ComplaintPage>('find_complaint_page', [code]))[0],
    addSetUpCode: asking('add_set_up_code'),
    organisationToSetUp: asking('organisation_to_set_up'),
    tally: async (...values) => (await rowsOf<Tally>('tally', values))[0] as Tally,
    isTallied: asking('is_tallied'),
    clearTally: asking('clear_tally'),
    sweep: asking('sweep_directory'),
  };
}
