import { Text } from '@/components/ui/Text';

export function AccountScreen() {
  return <Text>AccountScreen placeholder</Text>;
}
