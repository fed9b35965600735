import type { DemoContext } from './demoContext.js';

export const loadNews: (demo: DemoContext) => Promise<void> = async () => {};
