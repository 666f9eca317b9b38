import type { Organisation } from '@compliance/domain/organisation/organisation';
import { useGet, useSignedIn } from '../sync';

/** The organisation read afresh, for a screen that changes it. */
export function useOrganisation(): Organisation {
  const known = useSignedIn().organisation;
  const { data } = useGet<Organisation>('/organisation', {}, { save: false });
  return data && data.updatedAt > known.updatedAt ? data : known;
}
