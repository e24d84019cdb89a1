import { Text } from '@/components/ui/Text';

export function TodayScreen() {
  return <Text>TodayScreen placeholder</Text>;
}
