import { useState } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { ListRow } from '@/components/ListRow';

import { QuietHoursForm } from './QuietHoursForm';
import { formatQuietHours } from '../services/quietHours';
import { setQuietHours, usePushStore } from '../store/usePushStore';

export function QuietHoursRow() {
  const quietHours = usePushStore((state) => state.quietHours);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="moon-outline"
        title="Quiet hours"
        value={quietHours ? formatQuietHours(quietHours) : 'Off'}
        onPress={() => setIsEditing(true)}
      />
      <BottomSheet isVisible={isEditing} title="Quiet hours" onClose={() => setIsEditing(false)}>
        <QuietHoursForm
          savedQuietHours={quietHours}
          onSubmit={(submitted) => {
            setQuietHours(submitted);
            setIsEditing(false);
          }}
        />
      </BottomSheet>
    </>
  );
}
