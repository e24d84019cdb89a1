import { Text } from '@/components/ui/Text';

export function JoinScreen() {
  return <Text>JoinScreen placeholder</Text>;
}
