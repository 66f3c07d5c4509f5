export { annotate, type Piece } from './annotate';
export { toSimplified } from './simplified';
