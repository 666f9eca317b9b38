/** Ends an entry that could not do its work, with the reason and no stack. */
export function exitWithReason(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
