import { Text } from '@/components/ui/Text';

export function ReuseScreen() {
  return <Text>ReuseScreen placeholder</Text>;
}
