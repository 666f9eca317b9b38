import { useGet } from '../sync';

/** The modules that the organisation's obligations are filed under. */
export const useModules = () => useGet<{ modules: string[] }>('/obligations/modules').data?.modules ?? [];
