/** On a phone, a database that failed to open can simply be opened again. */
export const startOver = (open) => open();

export const isHeldElsewhere = () => false;
