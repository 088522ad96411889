import { CERTIFICATE_HISTORY_DAY_COUNT } from '@ekimae/contract/certificates';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { HeaderButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { PillSelector } from '@/components/PillSelector';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { RailwayScreen } from '@/modules/network/components/RailwayScreen';
import { StoredCopyNotice } from '@/modules/network/components/StoredCopyNotice';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { useServiceDate } from '@/modules/network/hooks/useServiceDate';
import { useHomeLineId } from '@/modules/network/hooks/useStationIdParam';
import { formatDate } from '@/utils/formatTime';

import { CertificateList } from './CertificateList';
import { DateCalendar } from './DateCalendar';
import { DateStrip } from './DateStrip';
import { listCertificateBands, listCertificateDates } from '../services/certificateBands';
import { createCertificatesQuery } from '../services/certificatesQuery';

const TITLE = 'Delay certificate';

export function CertificatesScreen() {
  return (
    <RailwayScreen title={TITLE}>
      <CertificatesContent />
    </RailwayScreen>
  );
}

function CertificatesContent() {
  const params = useLocalSearchParams<{ lineId?: string; date?: string }>();
  const { network, linesById } = useRailway();
  const today = useServiceDate();
  const homeLineId = useHomeLineId();
  const query = useScreenQuery(createCertificatesQuery(useServices()));
  const [isCalendarShown, setIsCalendarShown] = useState(false);

  const line = linesById.get(params.lineId ?? homeLineId ?? '') ?? network.lines[0];
  const date = listCertificateDates(today).find((candidate) => candidate === params.date) ?? today;
  const isLinkUnavailable =
    (params.date ?? date) !== date || (params.lineId ?? line?.id) !== line?.id;
  const certificates =
    query.data?.value.certificates.filter(({ lineId }) => lineId === line?.id) ?? [];
  const dateChoice = {
    today,
    selectedDate: date,
    markedDates: new Set(certificates.map((certificate) => certificate.date)),
    onSelect(selectedDate: string) {
      setIsCalendarShown(false);
      router.setParams({ lineId: line?.id, date: selectedDate });
    },
  };
  const showCalendar = () => setIsCalendarShown(true);

  return (
    <Screen
      title={TITLE}
      subtitle={formatDate(date, 'EEEE d MMMM')}
      actions={
        <HeaderButton icon="calendar-outline" label="Choose a date" onPress={showCalendar} />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <DateStrip {...dateChoice} />
        <PillSelector
          label="Line"
          options={network.lines.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValue={line?.id}
          onSelect={(lineId) => router.setParams({ lineId, date })}
        />
        {isLinkUnavailable && (
          <Notice
            icon="information-circle-outline"
            title="That certificate isn't available"
            message={`Choose a line and a day from the last ${CERTIFICATE_HISTORY_DAY_COUNT} days.`}
          />
        )}
        <StoredCopyNotice query={query} />
        {query.data && line ? (
          <CertificateList
            bands={listCertificateBands(query.data.value, line.id, date)}
            lineName={line.name}
            date={date}
            onChooseDate={showCalendar}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
      <BottomSheet
        isVisible={isCalendarShown}
        title="Choose a date"
        onClose={() => setIsCalendarShown(false)}
      >
        <DateCalendar {...dateChoice} />
      </BottomSheet>
    </Screen>
  );
}
