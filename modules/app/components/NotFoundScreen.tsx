import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';

export function NotFoundScreen() {
  return (
    <Screen title="Ekimae">
      <ScrollContent>
        <EmptyState
          icon="trail-sign-outline"
          title="This link doesn't go anywhere"
          message="It may be out of date, or need a newer version of the app."
          action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
        />
      </ScrollContent>
    </Screen>
  );
}
