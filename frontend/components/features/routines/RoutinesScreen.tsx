import { Text } from '@/components/ui/Text';

export function RoutinesScreen() {
  return <Text>RoutinesScreen placeholder</Text>;
}
