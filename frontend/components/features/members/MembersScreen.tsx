import { Text } from '@/components/ui/Text';

export function MembersScreen() {
  return <Text>MembersScreen placeholder</Text>;
}
