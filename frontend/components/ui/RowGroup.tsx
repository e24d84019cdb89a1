import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Groups rows on one surface, with a separator between them. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  section: { gap: spacing.small },
  rows: { borderRadius: radius.card, backgroundColor: colors.surface, overflow: 'hidden' },
  separator: { height: 1, marginHorizontal: spacing.card, backgroundColor: colors.separator },
  footnote: { paddingHorizontal: spacing.tiny },
}));
