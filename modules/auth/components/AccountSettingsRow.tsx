import { router } from 'expo-router';

import { ListRow } from '@/components/ListRow';

import { useMember } from '../hooks/useMember';

export function AccountSettingsRow() {
  const member = useMember();
  return (
    <ListRow
      icon="person-outline"
      title="Account"
      value={member?.nickname ?? 'Not signed in'}
      onPress={() => router.push(member ? '/account' : '/auth/sign-in')}
    />
  );
}
