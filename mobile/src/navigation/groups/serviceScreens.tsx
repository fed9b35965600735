import { CompleteRequestScreen } from '../../screens/service/CompleteRequestScreen';
import { ServiceRequestScreen } from '../../screens/service/ServiceRequestScreen';
import { AppStack } from '../AppStack';

export const serviceScreens = (
  <AppStack.Group>
    <AppStack.Screen name="ServiceRequest" component={ServiceRequestScreen} />
    <AppStack.Screen name="CompleteServiceRequest" component={CompleteRequestScreen} />
  </AppStack.Group>
);
