import { CardsScreen } from '../../screens/cards/CardsScreen';
import { GiftOrderScreen } from '../../screens/gifts/GiftOrderScreen';
import { GiftOrdersScreen } from '../../screens/gifts/GiftOrdersScreen';
import { GiftScreen } from '../../screens/gifts/GiftScreen';
import { GiftsScreen } from '../../screens/gifts/GiftsScreen';
import { PayoutScreen } from '../../screens/payouts/PayoutScreen';
import { RequestPayoutScreen } from '../../screens/payouts/RequestPayoutScreen';
import { AdjustmentScreen } from '../../screens/wallet/AdjustmentScreen';
import { AppStack } from '../AppStack';

export const spendingScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Cards" component={CardsScreen} />
    <AppStack.Screen name="RequestPayout" component={RequestPayoutScreen} />
    <AppStack.Screen name="Payout" component={PayoutScreen} />
    <AppStack.Screen name="Adjustment" component={AdjustmentScreen} />
    <AppStack.Screen name="Gifts" component={GiftsScreen} />
    <AppStack.Screen name="Gift" component={GiftScreen} getId={({ params }) => params.id} />
    <AppStack.Screen name="GiftOrders" component={GiftOrdersScreen} />
    <AppStack.Screen name="GiftOrder" component={GiftOrderScreen} />
  </AppStack.Group>
);
