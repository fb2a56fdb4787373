import type { ReactElement } from 'react';
import { Text } from '@/ui/Text';

export function App(): ReactElement {
  return <Text>Frame Review</Text>;
}
