import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { Icon } from '@/components/ui/Icon';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';

import type { TextSection } from './privacyTexts';

interface DocumentSheetProps {
  title: string;
  sections: TextSection[];
  onClose: () => void;
}

export function DocumentSheet({ sections, ...sheetProps }: DocumentSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      {sections.map(({ icon, title, body }) => (
        <Surface key={title} style={styles.section}>
          <View style={styles.titleLine}>
            {icon && <Icon name={icon} color="accent" />}
            <Text role="heading" variant="row" style={styles.title}>
              {title}
            </Text>
          </View>
          <Text color="textSecondary">{body}</Text>
        </Surface>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
