// A parser process does not inherit its parent's TypeScript loader, so it registers its own.
import { register } from 'tsx/esm/api';

register();

const worker = await import('../server/src/imports/worker.ts');

export default worker.default;
export const { preloadParser } = worker;
