export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;
