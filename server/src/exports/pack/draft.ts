import type { Bag } from '../../ports/bag';
import { TextBuffer } from '../text-buffer';

/** Starts a text file of the bag that grows while others are added. */
export function createDraft(bag: Bag, path: string, header = '') {
  const buffer = new TextBuffer();
  buffer.append(header);

  async function flush(): Promise<void> {
    const bytes = buffer.takeBytes();
    if (bytes.length > 0) await bag.appendToDraft(path, bytes);
  }

  return {
    /** Buffers `text` in memory, until `flush` or `close`. */
    append: (text: string) => buffer.append(text),
    flush,
    close: () => flush().then(() => bag.closeDraft(path)),
  };
}
