import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/layout';
import { MAX_FAVOURITE_COUNT } from '@/modules/favourites/store/useFavouritesStore';

import { WelcomeIllustration } from './WelcomeIllustration';

export function AddStationCard() {
  return (
    <Card style={styles.card}>
      <WelcomeIllustration />
      <AppText variant="display" role="heading" isCentred style={styles.title}>
        {'Your next train,\nat a glance'}
      </AppText>
      <AppText isMuted isCentred>
        Keep up to {MAX_FAVOURITE_COUNT} stations here and swipe between them.
      </AppText>
      <ActionButton
        label="Add a station"
        onPress={() => router.push('/favourites/add')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACING.xl, paddingTop: SPACING.xxl },
  title: { marginTop: SPACING.sm },
  button: { alignSelf: 'stretch', marginTop: SPACING.md },
});
