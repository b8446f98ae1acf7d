/** Storage that survives a reload and that another tab does not share. */
export const tabStorage = sessionStorage;
