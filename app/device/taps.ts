/** Passes on taps on reminders. One that comes before anybody listens, as when it starts the app, is held. */
export function createTaps() {
  let listener: ((taskId: string) => void) | undefined;
  let held: string | undefined;

  return {
    report(taskId: unknown) {
      if (typeof taskId !== 'string') return;
      if (listener) listener(taskId);
      else held = taskId;
    },
    onOpen(next: (taskId: string) => void) {
      listener = next;
      if (held !== undefined) next(held);
      held = undefined;
      return () => {
        listener = undefined;
      };
    },
  };
}
