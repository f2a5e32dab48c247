import { isAxiosError } from 'axios';
import * as v from 'valibot';

const errorBodySchema = v.object({
  code: v.string(),
  fields: v.optional(v.record(v.string(), v.object({ code: v.string() }))),
});

/** A download's error body arrives as bytes. Error codes are ASCII, so each byte is one character. */
const binaryErrorBodySchema = v.pipe(
  v.instance(ArrayBuffer),
  v.transform(buffer =>
    Array.from(new Uint8Array(buffer), byte => String.fromCharCode(byte)).join(
      '',
    ),
  ),
  v.parseJson(),
  errorBodySchema,
);

/**
 * A failed request, in a form that the store can hold. `code` is the server's
 * error code, or `network_error`, `timeout` or `server_error`.
 */
export type ApiError = v.InferOutput<typeof errorBodySchema> & {
  status?: number;
};

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    throw error;
  }
  if (error.response === undefined) {
    const isTimeout = error.code === 'ECONNABORTED';
    return { code: isTimeout ? 'timeout' : 'network_error' };
  }
  // A proxy in front of the API answers in its own format.
  const body = v.safeParse(
    v.union([errorBodySchema, binaryErrorBodySchema]),
    error.response.data,
  );
  return {
    ...(body.success ? body.output : { code: 'server_error' }),
    status: error.response.status,
  };
}

export function getErrorCode(error: unknown): string | undefined {
  return v.is(errorBodySchema, error) ? error.code : undefined;
}

export function getFieldErrorCode(
  error: unknown,
  fieldName: string,
): string | undefined {
  return v.is(errorBodySchema, error)
    ? error.fields?.[fieldName]?.code
    : undefined;
}

/** True when no response arrived, so a write may or may not have been stored. */
export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'network_error' || code === 'timeout';
}
