import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { SupportChatScreen } from '../../screens/chat/SupportChatScreen';
import { PrivacyPolicyScreen } from '../../screens/more/PrivacyPolicyScreen';
import { ProfileScreen } from '../../screens/more/ProfileScreen';
import { ProgramRulesScreen } from '../../screens/more/ProgramRulesScreen';
import { AppStack } from '../AppStack';

/** Registered in every account state. */
export const accountScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Profile" component={ProfileScreen} />
    <AppStack.Screen name="SupportChat" component={SupportChatScreen} />
    <AppStack.Screen name="ProgramRules" component={ProgramRulesScreen} />
    <AppStack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
    <AppStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </AppStack.Group>
);
