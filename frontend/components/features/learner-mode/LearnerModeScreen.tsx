import { Text } from '@/components/ui/Text';

export function LearnerModeScreen() {
  return <Text>LearnerModeScreen placeholder</Text>;
}
