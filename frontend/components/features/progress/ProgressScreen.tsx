import { Text } from '@/components/ui/Text';

export function ProgressScreen() {
  return <Text>ProgressScreen placeholder</Text>;
}
