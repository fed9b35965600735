import type { DemoContext } from './demoContext.js';

export const loadFraudCases: (demo: DemoContext) => Promise<void> = async () => {};
