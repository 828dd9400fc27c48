import type { ReactElement } from 'react';

import { ContactUsScreen } from '../screens/account/ContactUsScreen';
import { LoginScreen } from '../screens/auth/LoginScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { InviteRequestScreen } from '../screens/invites/InviteRequestScreen';
import { ROOT_SCREEN_OPTIONS, RootStack } from './RootStack';

export function SignedOutNavigator(): ReactElement {
  return (
    <RootStack.Navigator screenOptions={ROOT_SCREEN_OPTIONS}>
      <RootStack.Screen name="Login" component={LoginScreen} />
      <RootStack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      <RootStack.Screen name="InviteRequest" component={InviteRequestScreen} />
      <RootStack.Screen name="ContactUs" component={ContactUsScreen} />
    </RootStack.Navigator>
  );
}
