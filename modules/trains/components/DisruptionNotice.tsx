import type { ServiceStatus } from '@ekimae/contract/status';
import { router } from 'expo-router';

import { Notice } from '@/components/Notice';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { formatDisruption } from '@/modules/status/services/statusWording';

export function DisruptionNotice({ status }: { status: ServiceStatus | undefined }) {
  const { linesById } = useRailway();
  const line = status && linesById.get(status.lineId);
  if (!status || !line) return null;
  return (
    <Notice
      isError
      icon="warning"
      title={formatDisruption(line.name, status)}
      action={{ label: 'Status', onPress: () => router.push('/status') }}
    />
  );
}
