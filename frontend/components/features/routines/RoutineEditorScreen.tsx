import { Text } from '@/components/ui/Text';

export function RoutineEditorScreen() {
  return <Text>RoutineEditorScreen placeholder</Text>;
}
