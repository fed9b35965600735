import type { DemoContext } from './demoContext.js';

export const loadSpending: (demo: DemoContext) => Promise<void> = async () => {};
