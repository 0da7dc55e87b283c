/** The browser's SQLite worker doesn't recover from a failed start: only a new page does. */
export const startOver = () => window.location.reload();

/** Only one tab at a time can hold the database's files. */
export const isHeldElsewhere = (error) => /Access ?Handle/i.test(error.message);
