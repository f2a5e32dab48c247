import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  fields: z.record(z.string(), z.object({ code: z.string() })).optional(),
});

/**
 * A failed request, in a form that the store can hold. `code` is the server's
 * error code, or `network_error`, `timeout` or `server_error`.
 */
export type ApiError = z.infer<typeof errorBodySchema> & { status?: number };

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    throw error;
  }
  if (error.response === undefined) {
    const isTimeout = error.code === 'ECONNABORTED';
    return { code: isTimeout ? 'timeout' : 'network_error' };
  }
  // A proxy in front of the API answers in its own format.
  const body = errorBodySchema.safeParse(error.response.data);
  return {
    ...(body.success ? body.data : { code: 'server_error' }),
    status: error.response.status,
  };
}

export function getErrorCode(error: unknown): string | undefined {
  return errorBodySchema.safeParse(error).data?.code;
}

export function getFieldErrorCode(
  error: unknown,
  fieldName: string,
): string | undefined {
  return errorBodySchema.safeParse(error).data?.fields?.[fieldName]?.code;
}

/** True when no response arrived, so a write may or may not have been stored. */
export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'network_error' || code === 'timeout';
}
