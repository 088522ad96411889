import { Stack, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useMember } from '../hooks/useMember';

/** Once the rider is signed in, returns to the screen that opened this stack. */
export function MembershipStack() {
  const navigation = useNavigation();
  const isSignedIn = useMember() !== null;

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return <Stack screenOptions={{ headerShown: false }} />;
}
