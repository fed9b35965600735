export type ChatClientEvents = object;
export type ChatServerEvents = object;

/** The payload schemas that the OpenAPI document lists as components. */
export const CHAT_EVENT_SCHEMAS = [];
