import {
  CERTIFICATE_IMAGE_SIZE,
  type DelayCertificate,
  formatTimeBand,
} from '@ekimae/contract/certificates';
import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatTime';

import { useCertificateExport } from '../hooks/useCertificateExport';

interface CertificateCardProps {
  certificate: DelayCertificate;
  lineName: string;
}

export function CertificateCard({ certificate, lineName }: CertificateCardProps) {
  const { colours } = useAppTheme();
  const { mutate, isPending, variables: action } = useCertificateExport(certificate);
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="heading" role="heading" isTabular>
          {formatTimeBand(certificate.timeBand)}
        </AppText>
        <AppText variant="label" colour={colours.danger}>
          Up to {certificate.delayMin} min
        </AppText>
      </View>
      <CertificateImage certificate={certificate} lineName={lineName} />
      <View style={styles.actions}>
        <ActionButton
          label="Save"
          variant="outline"
          isBusy={isPending && action === 'save'}
          onPress={() => mutate('save')}
          style={styles.action}
        />
        <ActionButton
          label="Share"
          isBusy={isPending && action === 'share'}
          onPress={() => mutate('share')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

function CertificateImage({
  certificate: { imageUrl, date, timeBand, delayMin },
  lineName,
}: CertificateCardProps) {
  const { colours } = useAppTheme();
  const { api } = useServices();
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const frameStyle = [styles.frame, { backgroundColor: colours.fill }];
  if (state === 'failed') {
    return (
      <Touchable onPress={() => setState('loading')} style={frameStyle}>
        <Icon name="refresh" size={28} colour={colours.textMuted} />
        <AppText isMuted isCentred>
          Couldn&apos;t load the image. Tap to try again.
        </AppText>
      </Touchable>
    );
  }
  return (
    <View style={frameStyle}>
      {state === 'loading' && <ActivityIndicator color={colours.textMuted} />}
      <Image
        accessible
        accessibilityLabel={`Delay certificate: ${lineName}, ${formatDate(date, 'd MMMM')}, ${formatTimeBand(timeBand)}, ${formatCount(delayMin, 'minute')}`}
        source={{ uri: api.resolveUrl(imageUrl) }}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
        onLoad={() => setState('loaded')}
        onError={() => setState('failed')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  frame: {
    aspectRatio: CERTIFICATE_IMAGE_SIZE.width / CERTIFICATE_IMAGE_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: SPACING.xs,
    overflow: 'hidden',
  },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
