import type { FileSource, Files, PickedFile, PickOptions } from '../../src/device';
import { sendBytes } from '../sendBytes';
import type { Vault } from './vault';

function choose(source: FileSource, { mimeTypes, multiple }: PickOptions): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.multiple = multiple && source !== 'camera';
  // Safari converts an iPhone's HEIC photo to JPEG when the accepted types name JPEG and not HEIC.
  input.accept = mimeTypes.filter((type) => source === 'files' || type.startsWith('image/')).join(',');
  if (source === 'camera') input.setAttribute('capture', 'environment');

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    // Safari sends no events to an input outside the page.
    document.body.append(input);
    input.click();
  });
}

export function browserFiles(vault: Vault): Files {
  const picked = (file: File): PickedFile => ({
    fileName: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
    async keep(owner) {
      const id = crypto.randomUUID();
      await vault.write('files', owner, id, await file.arrayBuffer());
      return id;
    },
  });

  return {
    // Only a handheld's browser opens the camera for a file input.
    sources: matchMedia('(pointer: coarse)').matches ? ['camera', 'photos', 'files'] : ['files'],
    async pick(source, options) {
      const files = await choose(source, options);
      return files.length > 0 ? { outcome: 'picked', files: files.map(picked) } : { outcome: 'cancelled' };
    },
    upload: async (owner, keptId, request) => sendBytes(await vault.read('files', owner, keptId), request),
    async openPreview(owner, keptId, mimeType) {
      const bytes = await vault.read('files', owner, keptId);
      if (!bytes) return null;
      const uri = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    discard: (owner, keptId) => vault.remove('files', owner, keptId),
    kept: (owner) => vault.names('files', owner),
  };
}
