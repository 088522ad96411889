import { router } from 'expo-router';

import { ActionButton } from '@/components/ActionButton';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';

export function RegisterPrompt() {
  return (
    <>
      <EmptyState
        icon="ticket-outline"
        title="Become a member"
        message="It's free, and takes about a minute."
      />
      <ActionButton label="Register" onPress={() => router.push('/auth/register')} />
      <ActionButton
        variant="outline"
        label="Sign in"
        onPress={() => router.push('/auth/sign-in')}
      />
      <SectionTitle>What members get</SectionTitle>
      <RowGroup>
        <ListRow
          icon="ribbon-outline"
          title="Stamp rallies"
          subtitle="Visit stations and earn rewards"
        />
        <ListRow
          icon="pricetags-outline"
          title="Coupons"
          subtitle="Save at station shops and cafés"
        />
      </RowGroup>
    </>
  );
}
