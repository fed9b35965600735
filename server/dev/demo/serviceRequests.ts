import type { DemoContext } from './demoContext.js';

export const loadServiceRequests: (demo: DemoContext) => Promise<void> = async () => {};
