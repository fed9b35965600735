import { ProfileScreen } from '../../screens/more/ProfileScreen';
import { AppStack } from '../AppStack';

/** Registered in every account state. */
export const accountScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Profile" component={ProfileScreen} />
  </AppStack.Group>
);
