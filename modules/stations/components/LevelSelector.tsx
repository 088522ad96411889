import type { LayoutImage } from '@ekimae/contract/stationDetail';

import { PillSelector } from '@/components/PillSelector';
import { SegmentedControl } from '@/components/SegmentedControl';

const MAX_SEGMENT_COUNT = 4;

interface LevelSelectorProps {
  images: LayoutImage[];
  selectedLevel: string;
  onSelect(level: string): void;
}

export function LevelSelector({ images, selectedLevel, onSelect }: LevelSelectorProps) {
  if (images.length < 2) return null;
  const Selector = images.length > MAX_SEGMENT_COUNT ? PillSelector : SegmentedControl;
  return (
    <Selector
      label="Level"
      options={images.map(({ level }) => ({ value: level, label: level }))}
      selectedValue={selectedLevel}
      onSelect={onSelect}
    />
  );
}
