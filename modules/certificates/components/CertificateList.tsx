import { formatTimeBand } from '@ekimae/contract/certificates';

import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { formatDate } from '@/utils/formatTime';

import { CertificateCard } from './CertificateCard';
import type { CertificateBand } from '../services/certificateBands';

interface CertificateListProps {
  bands: CertificateBand[];
  lineName: string;
  date: string;
  onChooseDate(): void;
}

export function CertificateList({ bands, lineName, date, onChooseDate }: CertificateListProps) {
  const certificates = bands.flatMap(({ certificate }) => certificate ?? []);
  const otherBands = bands.filter(({ certificate }) => !certificate);
  if (certificates.length === 0 && !otherBands.some(({ isOpen }) => isOpen)) {
    return (
      <EmptyState
        icon="document-text-outline"
        title="No certificate issued"
        message={`${lineName} had no certified delay on ${formatDate(date, 'EEEE d MMMM')}.`}
        action={{ label: 'Choose another day', onPress: onChooseDate }}
      />
    );
  }
  return (
    <>
      {certificates.map((certificate) => (
        <CertificateCard key={certificate.imageUrl} certificate={certificate} lineName={lineName} />
      ))}
      <RowGroup>
        {otherBands.map(({ timeBand, isOpen }) => (
          <ListRow
            key={timeBand}
            title={formatTimeBand(timeBand)}
            value={isOpen ? 'Not yet issued' : 'No certificate issued'}
          />
        ))}
      </RowGroup>
    </>
  );
}
