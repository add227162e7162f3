export { ApiError, hasErrorCode, hasErrorStatus } from './ApiError';
export { api, unwrapResponse } from './client';
export { isOffline, useIsOffline } from './connectivity';
export { applyErrorToForm, getErrorMessage, type ErrorMessages } from './errorMessages';
export {
  createPagedQueryOptions,
  updatePagedItems,
  usePagedQuery,
  type PagedData,
} from './pagedQuery';
export { invalidateQueryKeys, queryClient } from './queryClient';
export type { IdempotencyHeaders, Page, Schemas } from './types';
export { useApiMutation } from './useApiMutation';
