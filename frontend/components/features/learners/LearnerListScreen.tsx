import { Text } from '@/components/ui/Text';

export function LearnerListScreen() {
  return <Text>LearnerListScreen placeholder</Text>;
}
