/** The names of the app's database files. */
export const DECK = 'deck.db';
export const INCOMING_DECK = 'incoming.db';
export const UNFINISHED_COPY = 'unfinished-copy.db';
export const SET_ASIDE_PREFIX = 'damaged-';
