import { siblingUrl } from '../database';
import { getStorageDirectory } from '../local-storage';

export const demoDatabaseUrl = siblingUrl('ndis_compliance_demo');

export const demoDirectory = getStorageDirectory('demo');
