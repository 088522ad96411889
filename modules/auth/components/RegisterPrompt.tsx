import { router } from 'expo-router';

import { ActionButton } from '@/components/ActionButton';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';

export function RegisterPrompt() {
  return (
    <>
      <EmptyState
        icon="ticket-outline"
        title="Stamps and coupons are for members"
        message="Membership is free, and takes about a minute."
      />
      <RowGroup>
        <ListRow
          icon="ribbon-outline"
          title="Stamp rallies"
          subtitle="Visit stations along the line and earn rewards"
        />
        <ListRow
          icon="pricetags-outline"
          title="Coupons"
          subtitle="Save at shops and restaurants in our stations"
        />
      </RowGroup>
      <ActionButton label="Register" onPress={() => router.push('/auth/register')} />
      <ActionButton
        variant="outline"
        label="Sign in"
        onPress={() => router.push('/auth/sign-in')}
      />
    </>
  );
}
