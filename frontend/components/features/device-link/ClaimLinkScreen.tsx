import { Text } from '@/components/ui/Text';

export function ClaimLinkScreen() {
  return <Text>ClaimLinkScreen placeholder</Text>;
}
