import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, AVATAR_SYMBOL_IDS } from '@/components/ui/Avatar';
import { CheckBadge } from '@/components/ui/CheckBadge';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { findSymbolLabel } from '@/utils/symbols';

interface AvatarPickerProps {
  selectedId: string;
  onSelect: (symbolId: string) => void;
}

export function AvatarPicker({ selectedId, onSelect }: AvatarPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Picture" style={styles.grid}>
      {AVATAR_SYMBOL_IDS.map((symbolId) => (
        <Touchable
          key={symbolId}
          role="radio"
          aria-label={findSymbolLabel(symbolId) ?? symbolId}
          aria-checked={symbolId === selectedId}
          onPress={() => onSelect(symbolId)}
          style={styles.cell}
        >
          <View style={[styles.ring, symbolId === selectedId && styles.selectedRing]}>
            <Avatar symbolId={symbolId} size={50} />
            {symbolId === selectedId && <CheckBadge />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.tiny, marginHorizontal: -spacing.tiny },
  cell: { width: '20%', alignItems: 'center' },
  ring: { padding: 2, borderRadius: radius.round, borderWidth: 3, borderColor: colors.background },
  selectedRing: { borderColor: colors.accent },
}));
