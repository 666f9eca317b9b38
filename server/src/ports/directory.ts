/** The few questions that reach across organisations. Everything else is scoped to one. */
export interface Directory {
  organisationIds(): Promise<string[]>;
}
