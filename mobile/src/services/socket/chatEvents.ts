export type ChatClientEvents = object;
export type ChatServerEvents = object;
