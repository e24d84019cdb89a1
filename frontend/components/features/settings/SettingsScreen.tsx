import { Text } from '@/components/ui/Text';

export function SettingsScreen() {
  return <Text>SettingsScreen placeholder</Text>;
}
