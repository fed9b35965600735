import { ApiError } from '../../errors/ApiError.js';

/** A repeated `clientId` must carry the `values` of the original request; otherwise throws 409. */
export function assertSameRequest<Row extends { clientId: string | null }>(
  original: Row,
  values: Partial<Row>,
): void {
  for (const [field, value] of Object.entries(values)) {
    if (Reflect.get(original, field) !== value) {
      throw new ApiError(
        'client_id_conflict',
        `clientId ${original.clientId} was already used with another ${field}`,
      );
    }
  }
}
