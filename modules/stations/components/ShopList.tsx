import { type Shop, SHOP_CATEGORIES } from '@ekimae/contract/stationDetail';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { SPACING } from '@/constants/layout';

const CATEGORY_LABELS: Record<Shop['category'], { title: string; icon: IconName }> = {
  food: { title: 'Food and drink', icon: 'restaurant-outline' },
  retail: { title: 'Shopping', icon: 'bag-handle-outline' },
  service: { title: 'Services', icon: 'construct-outline' },
};

export function ShopList({ shops }: { shops: Shop[] }) {
  if (shops.length === 0) {
    return <Notice icon="storefront-outline" title="No shops are listed at this station" />;
  }
  return SHOP_CATEGORIES.map((category) => {
    const categoryShops = shops.filter((shop) => shop.category === category);
    if (categoryShops.length === 0) return null;
    const { title, icon } = CATEGORY_LABELS[category];
    return (
      <Fragment key={category}>
        <AppText variant="caption" weight="semibold" role="heading" isMuted style={styles.title}>
          {title}
        </AppText>
        <RowGroup>
          {categoryShops.map(({ id, name, hours, floor }) => (
            <ListRow key={id} icon={icon} title={name} subtitle={`${floor} · ${hours}`} />
          ))}
        </RowGroup>
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({ title: { marginBottom: -SPACING.xs } });
