export interface FieldError {
  /** Dotted camelCase path in the request body, such as `priceMax` or `slots.1`. */
  field: string;
  code: string;
}

export type ErrorParameters = Record<string, string | number>;

interface ApiErrorInit {
  code: string;
  status?: number;
  detail?: string;
  errors?: FieldError[];
  parameters?: ErrorParameters;
  requestId?: string;
}

/** Every failure of an API call. `code` is the server's, or `offline` or `timeout`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  /** HTTP status, or 0 if no response arrived. */
  readonly status: number;
  readonly fieldErrors: FieldError[];
  /** Values for the user's message, such as `retryAfterSeconds`. */
  readonly parameters: ErrorParameters;
  readonly requestId?: string;

  constructor(init: ApiErrorInit) {
    super(init.detail ?? init.code);
    this.code = init.code;
    this.status = init.status ?? 0;
    this.fieldErrors = init.errors ?? [];
    this.requestId = init.requestId;
    this.parameters = init.parameters ?? {};
  }
}

export function createResponseError(response: Response, body: string): ApiError {
  // A proxy's error page is not a problem document.
  const isJson = response.headers.get('Content-Type')?.includes('json');
  const problem: Partial<ApiErrorInit> = isJson ? JSON.parse(body) : {};
  return new ApiError({
    ...problem,
    code: problem.code ?? 'unexpected_response',
    status: response.status,
  });
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** True if the server gave no verdict, so that the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === 0 || error.status >= 500;
}
