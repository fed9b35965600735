import type { Tone } from '@mohir-usta/common/colors';
import type { NotificationType } from '../../api/generated/types.gen';
import type { IconName } from '../../components/Icon';
import type { AppRoutes, TabRoutes } from '../../navigation/routes';
import type { PushPayload } from '../../services/push/PushGateway';

interface TypeDefinition {
  icon: IconName;
  tone: Tone;
  routeName: keyof AppRoutes;
  tabName?: keyof TabRoutes;
}

const TYPE_DEFINITIONS: Record<NotificationType, TypeDefinition> = {
  account_activated: { icon: 'verified-user', tone: 'success', routeName: 'Tabs', tabName: 'Home' },
  account_rejected: { icon: 'person-off', tone: 'danger', routeName: 'AccountState' },
  account_blocked: { icon: 'lock', tone: 'danger', routeName: 'AccountState' },
  installation_approved: { icon: 'check', tone: 'success', routeName: 'Installation' },
  installation_rejected: { icon: 'close', tone: 'danger', routeName: 'Installation' },
  status_level_changed: {
    icon: 'workspace-premium',
    tone: 'accent',
    routeName: 'Tabs',
    tabName: 'Home',
  },
  payout_paid: { icon: 'credit-card', tone: 'success', routeName: 'Payout' },
  payout_rejected: { icon: 'credit-card-off', tone: 'danger', routeName: 'Payout' },
  gift_order_handed: { icon: 'redeem', tone: 'success', routeName: 'GiftOrder' },
  gift_order_cancelled: { icon: 'redeem', tone: 'danger', routeName: 'GiftOrder' },
  balance_adjusted: { icon: 'account-balance-wallet', tone: 'info', routeName: 'Adjustment' },
  chat_reply: { icon: 'support-agent', tone: 'info', routeName: 'SupportChat' },
  service_request_opened: { icon: 'build', tone: 'accent', routeName: 'Tabs', tabName: 'Service' },
  service_request_updated: { icon: 'edit', tone: 'info', routeName: 'ServiceRequest' },
  service_request_released: {
    icon: 'assignment-return',
    tone: 'pending',
    routeName: 'ServiceRequest',
  },
  service_request_cancelled: { icon: 'block', tone: 'danger', routeName: 'ServiceRequest' },
  service_fee_approved: { icon: 'payments', tone: 'success', routeName: 'ServiceRequest' },
  service_fee_declined: { icon: 'money-off', tone: 'danger', routeName: 'ServiceRequest' },
};

/** For a type that the server gained after this version of the app was released. */
const UNKNOWN_TYPE: TypeDefinition = {
  icon: 'notifications-none',
  tone: 'neutral',
  routeName: 'Notifications',
};

export function getTypeDefinition(type: NotificationType): TypeDefinition {
  return TYPE_DEFINITIONS[type] ?? UNKNOWN_TYPE;
}

/** The payload of the `NAVIGATE` action that a tap dispatches. */
export function getNotificationRoute({ type, refId }: PushPayload): {
  name: keyof AppRoutes;
  params?: object;
  pop?: boolean;
} {
  const { routeName: name, tabName } = getTypeDefinition(type);
  // Passing a whole state remounts the tab, so that Service starts on its Open list.
  if (tabName) return { name, params: { state: { routes: [{ name: tabName }] } }, pop: true };
  return { name, params: refId ? { id: refId } : undefined };
}
