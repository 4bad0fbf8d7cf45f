import { v5 } from 'uuid';

/** The same id on every phone, so that two phones that make the same record make it once. */
export const derivedId = (parentId: string, name: string): string => v5(name, parentId);
