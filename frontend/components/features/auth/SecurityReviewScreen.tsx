import { Text } from '@/components/ui/Text';

export function SecurityReviewScreen() {
  return <Text>SecurityReviewScreen placeholder</Text>;
}
