export { annotate } from './annotate';
export { toSimplified } from './simplified';
