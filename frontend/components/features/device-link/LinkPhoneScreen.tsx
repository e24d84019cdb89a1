import { Text } from '@/components/ui/Text';

export function LinkPhoneScreen() {
  return <Text>LinkPhoneScreen placeholder</Text>;
}
