import type { DemoContext } from './demoContext.js';

export const loadChats: (demo: DemoContext) => Promise<void> = async () => {};
