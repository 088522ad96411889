import { type Href, router } from 'expo-router';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { IconDisc } from '@/modules/beacons/components/IconDisc';

interface AlertLinkCardProps {
  title: string;
  subtitle: string;
  href: Href;
}

export function AlertLinkCard({ title, subtitle, href }: AlertLinkCardProps) {
  return (
    <Card isFlush>
      <ListRow
        leading={<IconDisc icon="notifications" size={40} />}
        title={title}
        subtitle={subtitle}
        onPress={() => router.push(href)}
      />
    </Card>
  );
}
