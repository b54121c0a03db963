/** In a browser the file lies inside SQLite's own storage, where only SQLite can judge it. */
export const isCutShort = (_name: string): boolean => false;
