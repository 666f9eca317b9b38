import { siblingUrl } from '../database';
import { localFolderOf } from '../local-folder';

export const demoDatabaseUrl = siblingUrl('ndis_compliance_demo');

export const demoDirectory = localFolderOf('demo');
