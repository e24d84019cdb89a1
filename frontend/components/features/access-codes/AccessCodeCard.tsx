import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { createStyleHook } from '@/hooks/useColors';

import { splitCode } from './accessCodes';

interface AccessCodeCardProps {
  label: string;
  /** Undefined shows a skeleton. */
  code: string | undefined;
  /** Shown below the code. */
  children: ReactNode;
}

/** Shows a code in two large groups. A screen reader spells it out. */
export function AccessCodeCard({ label, code, children }: AccessCodeCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Surface style={styles.card}>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      {code === undefined ? (
        <View accessible role="progressbar" aria-label="Getting a code" style={styles.groups}>
          <View style={styles.skeletonGroup} />
          <View style={styles.skeletonGroup} />
        </View>
      ) : (
        <View accessible role="img" aria-label={`${label}: ${[...code].join(' ')}`} style={styles.groups}>
          {splitCode(code).map((group, index) => (
            <Text key={index} variant="title" style={styles.group}>
              {group}
            </Text>
          ))}
        </View>
      )}
      {children}
    </Surface>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { alignItems: 'center', paddingHorizontal: spacing.small, paddingVertical: spacing.screen },
  groups: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
  group: { letterSpacing: 1.5 },
  skeletonGroup: {
    width: 104,
    height: typography.title.lineHeight,
    borderRadius: radius.tile,
    backgroundColor: colors.separator,
    opacity: 0.6,
  },
}));
