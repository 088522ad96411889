import type { DelayCertificate } from '@ekimae/contract/certificates';
import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';

import { useServices } from '@/hooks/useServices';
import { ApiError } from '@/services/api/ApiError';
import { showToast } from '@/store/useToastStore';
import { playHaptic } from '@/utils/haptics';

type ExportAction = 'save' | 'share';

function getFailureMessage(error: Error, action: ExportAction): string {
  if (!(error instanceof ApiError)) return `Couldn't ${action} the certificate. Please try again.`;
  return error.isTransient
    ? `Connection needed to ${action} the certificate.`
    : 'This certificate is no longer available.';
}

/** Downloads the certificate's current image, and saves or shares it. */
export function useCertificateExport({ imageUrl, date, timeBand }: DelayCertificate) {
  const { api, imageExporter } = useServices();
  const fileName = `delay-certificate-${date}-${timeBand.replace(/[^\d-]/g, '')}.png`;
  return useMutation({
    async mutationFn(action: ExportAction) {
      const png = new Uint8Array(
        (await api.send({ url: imageUrl, responseType: 'arraybuffer' })).data,
      );
      if (action === 'share') return imageExporter.share(fileName, png);
      if ((await imageExporter.saveToPhotos(fileName, png)) === 'denied') {
        return showToast('Allow Ekimae to add photos, then save again.', {
          label: 'Settings',
          onPress: () => void openSettings(),
        });
      }
      playHaptic('success');
      showToast('Saved to your photos');
    },
    onError: (error, action) => showToast(getFailureMessage(error, action)),
  });
}
