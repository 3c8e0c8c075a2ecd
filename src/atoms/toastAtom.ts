import {atom} from 'jotai';

/** An object, so that repeating a message restarts its timer. */
export const toastAtom = atom<{message: string} | null>(null);
