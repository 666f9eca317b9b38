const initialCapacity = 16 * 1024;
const maxBytesPerCodeUnit = 3;

/**
 * Accumulates text as UTF-8. This is several times faster than joining strings and then encoding them, because one
 * character outside Latin-1 makes V8 store the whole joined string with two bytes a character.
 */
export class TextBuffer {
  private bytes = Buffer.allocUnsafe(initialCapacity);
  private offset = 0;

  append(text: string): void {
    const maxLength = this.offset + text.length * maxBytesPerCodeUnit;
    if (maxLength > this.bytes.length) {
      this.bytes = Buffer.concat([this.bytes], Math.max(maxLength, this.bytes.length * 2));
    }
    this.offset += this.bytes.write(text, this.offset);
  }

  /** Returns a copy of the content, and empties the buffer. */
  takeBytes(): Buffer {
    const content = Buffer.from(this.bytes.subarray(0, this.offset));
    this.offset = 0;
    return content;
  }
}
