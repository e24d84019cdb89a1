import { Text } from '@/components/ui/Text';

export function LinkedHomeScreen() {
  return <Text>LinkedHomeScreen placeholder</Text>;
}
