import type { BaseRecord, Register } from '@compliance/domain/records/register';
import type { ShownWorker, Standing } from '@compliance/domain/screening/standing';
import { describeStanding, obstaclesTitle, wordStandingRole } from '@compliance/domain/screening/wording';
import { workers } from '@compliance/domain/workers/worker';
import type { Cell } from '../pdf/blocks';

// The status is derived and is no declared field. These functions read it from a record that `addScreening` returned.

const statusLabel = 'Screening status';

const getStanding = (record: BaseRecord) => (record as ShownWorker).screening;

export const listScreeningHeadings = ({ name }: Register): string[] => (name === workers.name ? [statusLabel] : []);

function buildStatusCell(standing: Standing): Cell {
  const { label, tone } = describeStanding(standing);
  return standing.employed ? { text: label, colour: tone } : `${label} (not a current worker)`;
}

/** Returns the cells under `listScreeningHeadings`. */
export function listScreeningCells(record: BaseRecord): Cell[] {
  const standing = getStanding(record);
  return standing ? [buildStatusCell(standing)] : [];
}

/** Returns the status and its reasons, or no rows for a record that is not a worker. */
export function listScreeningFacts(record: BaseRecord): [string, Cell][] {
  const standing = getStanding(record);
  if (!standing) return [];
  const rows: [string, Cell][] = [[statusLabel, buildStatusCell(standing)]];
  if (standing.obstacles.length > 0) rows.push([obstaclesTitle, standing.obstacles]);
  rows.push(['Role', wordStandingRole(standing)]);
  return rows;
}
