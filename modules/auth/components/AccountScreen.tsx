import type { Member } from '@ekimae/contract/member';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';

import { DeleteAccountRow } from './DeleteAccountRow';
import { MemberGate } from './MemberGate';
import { NicknameRow } from './NicknameRow';
import { SignOutRow } from './SignOutRow';
import { useMember } from '../hooks/useMember';
import { refreshProfile } from '../services/accountService';
import { MEMBER_KEY } from '../services/session';

const AVATAR_SIZE = 72;

export function AccountScreen() {
  const member = useMember();
  return (
    <Screen title="Account">
      <MemberGate>{member && <AccountDetails member={member} />}</MemberGate>
    </Screen>
  );
}

function AccountDetails({ member }: { member: Member }) {
  const services = useServices();
  const { colours } = useAppTheme();
  const { refetch } = useScreenQuery({
    queryKey: [...MEMBER_KEY, 'profile'],
    queryFn: () => refreshProfile(services),
  });
  const [initial = ''] = member.nickname;

  return (
    <ScrollContent onRefresh={refetch}>
      <Card style={styles.profile}>
        <View aria-hidden style={[styles.avatar, { backgroundColor: colours.accent }]}>
          <AppText variant="display" colour={colours.onAccent} allowFontScaling={false}>
            {initial.toUpperCase()}
          </AppText>
        </View>
        <AppText variant="title" isCentred>
          {member.nickname}
        </AppText>
        <AppText isMuted isCentred>
          {member.email}
        </AppText>
      </Card>
      <RowGroup>
        <NicknameRow nickname={member.nickname} />
        <ListRow icon="calendar-outline" title="Birth year" value={String(member.birthYear)} />
        <ListRow
          icon="document-text-outline"
          title="Membership terms"
          onPress={() => router.push('/account/terms')}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  profile: { gap: SPACING.xs, paddingVertical: SPACING.xl },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
});
