// On its own, since whatever the screen and the jobs share is loaded at start.

/** The answer `yes` to this brings back what was deleted or discarded here. */
export const ADD_AGAIN = 'add-again';
