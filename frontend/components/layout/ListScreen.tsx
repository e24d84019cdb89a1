import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { spacing } from '@/constants/layout';

import { Screen, useScrollContentStyle, type ScreenProps } from './Screen';

interface ListScreenProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'>, Omit<ScreenProps, 'children'> {
  onRefresh: () => PromiseLike<unknown>;
}

/** A Screen whose content is a virtualized list with pull to refresh. */
export function ListScreen<Item>({ header, footer, onRefresh, ...listProps }: ListScreenProps<Item>): ReactNode {
  const contentStyle = useScrollContentStyle();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <Screen header={header} footer={footer}>
      <FlatList
        refreshing={isRefreshing}
        onRefresh={refreshList}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponentStyle={styles.section}
        ListFooterComponentStyle={styles.section}
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap },
});
