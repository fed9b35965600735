import { isDeepStrictEqual } from 'node:util';

interface Changes {
  oldValues: Record<string, unknown>;
  newValues: Record<string, unknown>;
}

/** Returns the fields of `input` that differ from `record`. Call it before updating the record. */
export function describeChanges(record: object, input: object): Changes {
  const changes: Changes = { oldValues: {}, newValues: {} };
  for (const [field, newValue] of Object.entries(input)) {
    const oldValue: unknown = Reflect.get(record, field);
    if (newValue === undefined || isDeepStrictEqual(oldValue, newValue)) continue;
    changes.oldValues[field] = oldValue;
    changes.newValues[field] = newValue;
  }
  return changes;
}
