/** `organisations` maps each organisation's id to its tables. */
export const memoryDirectory = (organisations) => ({
  organisationIds: async () => [...organisations.keys()].sort(),
});
