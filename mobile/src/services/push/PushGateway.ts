import type { Notification, PushTokenInput } from '../../api/generated/types.gen';
import type { PermissionGate } from '../permissions';

export type PushPayload = Pick<Notification, 'id' | 'type' | 'refId' | 'title' | 'body'>;

/** `delivery` is an arrival while the app is open. */
export type PushHandler = (payload: PushPayload, trigger: 'delivery' | 'tap') => void;

export interface PushGateway extends PermissionGate {
  /** Null if the phone has no push service or cannot reach it now. */
  getDeviceToken(): Promise<PushTokenInput | null>;
  /** Attaches the token to the current session. */
  register(token: PushTokenInput): Promise<void>;
  /** Also reports the tap that started the app. Returns the function that unsubscribes. */
  onReceive(handler: PushHandler): () => void;
}
