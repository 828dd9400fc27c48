import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IntroHeading } from '../../components/IntroHeading';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useSnackbar } from '../../components/Snackbar';
import { StackHeader } from '../../components/StackHeader';
import { useActiveFair } from '../../hooks/useActiveFair';
import type { RootScreenProps } from '../../navigation/routes';
import { InviteCodeForm } from './InviteCodeForm';
import { InviteRequestCard } from './InviteRequestCard';

export function InviteCodeScreen({
  navigation,
}: RootScreenProps<'InviteCode'>): ReactElement {
  const hasTabs = useActiveFair() !== null;
  const showSnackbar = useSnackbar();

  function leaveScreen(): void {
    showSnackbar({ message: 'Invite accepted.' });
    if (hasTabs) {
      navigation.popTo('Tabs', { screen: 'Assessments' });
    } else if (navigation.isFocused()) {
      navigation.popToTop();
    }
  }

  return (
    <ScrollScreen header={<StackHeader />}>
      <IntroHeading icon="key" title="Enter your" accentTitle="invite code">
        The organizer e-mails it to you. It links your account to your
        organization’s booth.
      </IntroHeading>
      <InviteCodeForm onFairOpened={leaveScreen} />
      <View style={styles.request}>
        <InviteRequestCard />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  request: { marginTop: 'auto' },
});
