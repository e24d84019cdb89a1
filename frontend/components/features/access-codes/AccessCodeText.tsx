import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { createStyleHook } from '@/hooks/useColors';

import { splitCode } from './accessCodes';

interface AccessCodeTextProps {
  label: string;
  /** Undefined shows a skeleton. */
  code: string | undefined;
}

/** Shows a code in two large groups. A screen reader spells it out. */
export function AccessCodeText({ label, code }: AccessCodeTextProps): ReactNode {
  const styles = useStyles();
  if (code === undefined) {
    return (
      <View accessible role="progressbar" aria-label="Getting a code" style={styles.groups}>
        <View style={styles.skeletonGroup} />
        <View style={styles.skeletonGroup} />
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={`${label}: ${[...code].join(' ')}`} style={styles.groups}>
      {splitCode(code).map((group, index) => (
        <Text key={index} variant="title" style={styles.group}>
          {group}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.card,
    paddingVertical: spacing.gap,
  },
  group: { letterSpacing: 3 },
  skeletonGroup: {
    width: 104,
    height: typography.title.lineHeight,
    borderRadius: radius.tile,
    backgroundColor: colors.separator,
    opacity: 0.6,
  },
}));
