import { Text } from '@/components/ui/Text';

export function NewRoutineScreen() {
  return <Text>NewRoutineScreen placeholder</Text>;
}
