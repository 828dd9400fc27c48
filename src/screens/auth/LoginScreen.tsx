import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IntroHeading } from '../../components/IntroHeading';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useSignOutCause } from '../../hooks/useAuthStatus';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../utils/theme';
import { InviteRequestCard } from '../invites/InviteRequestCard';
import { LoginForm } from './LoginForm';

const SIGN_OUT_MESSAGES = {
  expired:
    'Your sign-in has expired. Sign in again to pick up where you left off.',
  accountDeleted: 'Your account was deleted.',
};

export function LoginScreen({
  navigation,
  route,
}: RootScreenProps<'Login'>): ReactElement {
  const signOutCause = useSignOutCause();
  const inviteEmail = route.params?.inviteEmail;
  const expiredEmail =
    signOutCause?.reason === 'expired' ? signOutCause.email : '';

  return (
    <ScrollScreen contentStyle={styles.content}>
      <View style={styles.signIn}>
        <IntroHeading
          icon="school"
          title="Find your next"
          accentTitle="classroom"
        >
          Enter your e-mail and we’ll send you a six-digit code. No password
          needed.
        </IntroHeading>
        {signOutCause && (
          <Notice
            tone="primary"
            message={SIGN_OUT_MESSAGES[signOutCause.reason]}
          />
        )}
        <LoginForm
          key={inviteEmail}
          defaultEmail={inviteEmail ?? expiredEmail}
          onCodeRequested={params => navigation.navigate('VerifyCode', params)}
        />
      </View>
      <InviteRequestCard />
      <Button
        label="Trouble signing in? Contact Us"
        variant="text"
        onPress={() => navigation.navigate('ContactUs')}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  signIn: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
});
