/**
 * Returns `Buffer.from(lines.join(''))` in a third of the time. One character outside Latin-1 would make V8 store the
 * whole joined string with two bytes a character, which is slow to encode.
 */
export function encodeLines(lines: readonly string[]): Buffer {
  const bytes = Buffer.allocUnsafe(lines.reduce((sum, line) => sum + Buffer.byteLength(line), 0));
  let offset = 0;
  for (const line of lines) offset += bytes.write(line, offset);
  return bytes;
}
