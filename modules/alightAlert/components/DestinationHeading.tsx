import { View } from 'react-native';

import { AppText } from '@/components/AppText';

/** At twice its size, a long name would break in the middle on a narrow phone. */
const MAX_NAME_FONT_SCALE = 1.5;

export function DestinationHeading({ name, isCentred }: { name: string; isCentred?: boolean }) {
  return (
    <View accessible role="heading">
      <AppText variant="caption" weight="medium" isMuted isCentred={isCentred}>
        Getting off at
      </AppText>
      <AppText variant="display" isCentred={isCentred} maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
        {name}
      </AppText>
    </View>
  );
}
