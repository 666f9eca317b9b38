const frame = /^\s+at \S.* \((native|.+:\d+:\d+)\)$/;

/** An error with the same type and stack, and no message, cause or other property: any of them may quote a record. */
export function scrubbed(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : { name: 'NotAnError', message: '' };
  const type = /^\w+$/.test(name) ? name : 'Error';
  // A stack starts with the message, whose own lines may look like frames.
  const frames = stack
    .split('\n')
    .slice(message.split('\n').length)
    .filter((line) => frame.test(line));
  return Object.assign(new Error(type), { name: type, stack: [type, ...frames].join('\n') });
}
