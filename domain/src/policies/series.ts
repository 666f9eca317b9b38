import type { Policy } from './policy';

type Version = Pick<Policy, 'seriesId' | 'status' | 'version'>;

const rank = ({ status, version }: Version) => (status === 'approved' ? Number.POSITIVE_INFINITY : version);

/** What a link to each policy means, by `seriesId`: the version in force, or the latest where none is. */
export function standingVersions<V extends Version>(versions: readonly V[]): Map<string, V> {
  const standing = new Map<string, V>();
  for (const version of versions) {
    const other = standing.get(version.seriesId);
    if (!other || rank(version) > rank(other)) standing.set(version.seriesId, version);
  }
  return standing;
}
