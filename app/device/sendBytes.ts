import type { UploadReply, UploadRequest } from '../src/device';

/** A slow upload may take as long as it needs. One that stops moving for this long has lost its connection. */
const stallMs = 60_000;

/** Uses XMLHttpRequest, since `fetch` reports no upload progress. */
export async function sendBytes(bytes: ArrayBuffer | null | undefined, upload: UploadRequest): Promise<UploadReply> {
  if (!bytes) throw new Error('The file is no longer on this device.');
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const watch = () => setTimeout(() => request.abort(), stallMs);
    let stall = watch();

    request.open(upload.method, upload.url);
    for (const [name, value] of Object.entries(upload.headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(stall);
      stall = watch();
      if (total > 0) upload.onProgress?.(loaded / total);
    };
    request.onloadend = () => clearTimeout(stall);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    for (const failure of ['error', 'abort', 'timeout'] as const) {
      request.addEventListener(failure, () => reject(new Error('The upload got no reply.')));
    }
    request.send(bytes);
  });
}
