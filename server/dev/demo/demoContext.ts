import type { Product } from '../../src/models/Product.js';
import type { UserView } from '../../src/schemas/users.js';
import type { ServiceContext } from '../../src/services/ServiceContext.js';
import { DAY_SECONDS } from '../../src/time/durations.js';
import { FakeClock } from '../FakeClock.js';

/** The records that every demo loader builds on. */
export interface DemoContext {
  context: ServiceContext;
  adminId: string;
  products: Product[];
  /** The first seven are the installers of logins.json, in its order. */
  installers: UserView[];
}

/** Returns a context whose clock runs `dayCount` days, which may be fractional, in the past. */
export function createPastContext(context: ServiceContext, dayCount: number): ServiceContext {
  const clock = new FakeClock();
  clock.advanceSeconds(-dayCount * DAY_SECONDS);
  return { ...context, clock };
}

/** Returns the item at `index`, wrapping around at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}
