import { buildBody, createRecord, createStaffRecord } from './records';
import { managers, nobody, overseers } from './roles';

/** A `prepare` for a route on one record, which is the staff member's own where staff can have one. */
export const targetRecord =
  (name, body) =>
  async ({ org }) => ({ params: await createStaffRecord(org, name), body });

/**
 * The rows that every register has. `isOwnOnly` means that staff see only their own records, `isDeletable: false` that
 * deletion is refused to everyone, and `changes` is a valid `PATCH` body without its `updatedAt`.
 */
export function buildRegisterRows(name, options = {}) {
  const { readers = overseers, creators = managers, editors = managers } = options;
  const { isOwnOnly = false, isDeletable = true, changes = {} } = options;
  const createEditable = (org) => (isOwnOnly ? createStaffRecord(org, name) : createRecord(org, name));
  const restoreRow = {
    route: `POST /${name}/:id/restore`,
    allowed: editors,
    async prepare({ org }) {
      const record = await createEditable(org);
      await org.admin.delete(`/${name}/${record.id}`).expect(200);
      return { params: record };
    },
  };
  return [
    { route: `GET /${name}`, allowed: readers },
    { route: `GET /${name}/:id`, allowed: readers, isOwnOnly, prepare: targetRecord(name) },
    {
      route: `POST /${name}`,
      allowed: creators,
      status: 201,
      prepare: async ({ org, user }) => ({ body: await buildBody(org, name, user) }),
    },
    {
      route: `PATCH /${name}/:id`,
      allowed: editors,
      async prepare({ org }) {
        const record = await createEditable(org);
        return { params: record, body: { ...changes, updatedAt: record.updatedAt } };
      },
    },
    {
      route: `DELETE /${name}/:id`,
      allowed: isDeletable ? editors : nobody,
      prepare: async ({ org }) => ({ params: await createEditable(org) }),
    },
    ...(isDeletable ? [restoreRow] : []),
  ];
}

/** A download address is refused without its signature, whatever access token comes with it. */
export const unsignedDownload = { allowed: nobody, expected: { anonymous: 403, outsider: 403 } };

/** A module is a register that also has a list as CSV and each record as PDF. */
export function buildModuleRows(name, options = {}) {
  const { readers = overseers, isOwnOnly } = options;
  const prepare = targetRecord(name);
  return [
    ...buildRegisterRows(name, options),
    { route: `GET /${name}.csv`, allowed: overseers },
    { route: `GET /${name}.csv/url`, allowed: overseers },
    { route: `GET /downloads/${name}.csv`, ...unsignedDownload },
    { route: `GET /${name}/:id/pdf`, allowed: readers, isOwnOnly, prepare },
    { route: `GET /${name}/:id/pdf/url`, allowed: readers, isOwnOnly, prepare },
    { route: `GET /downloads/${name}/:id/pdf`, ...unsignedDownload, prepare },
  ];
}
