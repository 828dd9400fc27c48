import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { IntroHeading } from '../../components/IntroHeading';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SkeletonList } from '../../components/Skeleton';
import { TitleHeader } from '../../components/TitleHeader';
import { useBecomeSeeker, useSignOut } from '../../hooks/useAccountActions';
import { useFairs } from '../../hooks/useFairs';
import type { RootScreenProps } from '../../navigation/routes';
import { listRecruitingFairs } from '../../utils/fairSchedule';
import { colors, spacing, type Tone } from '../../utils/theme';
import { InviteRequestCard } from '../invites/InviteRequestCard';

export function RoleChoiceScreen({
  navigation,
}: RootScreenProps<'RoleChoice'>): ReactElement {
  const { fairs, error: fairsError, isFetching } = useFairs();
  const {
    mutate: becomeSeeker,
    error: roleError,
    isIdle,
    isPending,
  } = useBecomeSeeker();
  const signOut = useSignOut();

  // The choice applies only where a fair has recruiter access. After a failed request the user decides.
  const hasRecruitingFair = listRecruitingFairs(fairs ?? []).length > 0;
  const isChoiceVisible = hasRecruitingFair || Boolean(fairsError ?? roleError);
  const isChoiceSkipped =
    !isChoiceVisible && fairs !== undefined && !isFetching;

  useEffect(() => {
    if (isChoiceSkipped && isIdle) {
      becomeSeeker();
    }
  }, [isChoiceSkipped, isIdle, becomeSeeker]);

  if (!isChoiceVisible) {
    return (
      <Screen header={<TitleHeader title="Welcome" />}>
        <SkeletonList rowCount={3} />
      </Screen>
    );
  }
  return (
    <ScrollScreen>
      <View style={styles.choices}>
        <IntroHeading
          icon="people"
          title="What brings you"
          accentTitle="to the fair?"
        >
          We’ll set up the app for your side of the booth.
        </IntroHeading>
        <RoleCard
          icon="school"
          tone="primary"
          title="Job seeker"
          description="Research schools, plan your visit and keep notes on every booth."
          isLoading={isPending}
          onPress={() => becomeSeeker()}
        />
        <RoleCard
          icon="briefcase"
          tone="match"
          title="Recruiter"
          description="Assess candidates at your booth. Needs an invite."
          onPress={() => navigation.navigate('InviteCode')}
        />
        <RequestErrorNotice error={roleError} onRetry={() => becomeSeeker()} />
      </View>
      <View style={styles.links}>
        <InviteRequestCard />
        <Button
          label="Use a different e-mail"
          variant="text"
          isLoading={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      </View>
    </ScrollScreen>
  );
}

interface RoleCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  isLoading?: boolean;
  onPress: () => void;
}

function RoleCard({
  icon,
  tone,
  title,
  description,
  isLoading,
  onPress,
}: RoleCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconBadge icon={icon} tone={tone} size={52} />
      <View style={styles.cardText}>
        <AppText variant="section">{title}</AppText>
        <AppText variant="secondary">{description}</AppText>
      </View>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="chevron-forward" color="controlBorder" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
  },
  links: { gap: spacing.xs },
  card: { flexDirection: 'row', alignItems: 'center' },
  cardText: { flex: 1, gap: spacing.xxs },
});
