import { Text } from '@/components/ui/Text';

export function WelcomeScreen() {
  return <Text>WelcomeScreen placeholder</Text>;
}
