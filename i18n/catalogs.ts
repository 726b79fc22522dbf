import type {Language} from './languages';

export const CATALOGS: Partial<Record<Language, Record<string, string>>> = {};
