import { useNavigation } from '@react-navigation/native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';

import { EmptyState } from './EmptyState';

interface RemovedStateProps {
  noun: string;
}

/** Shown in place of a record that was deleted while its screen was open or linked. */
export function RemovedState({ noun }: RemovedStateProps) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={CircleSlash}
      tone="neutral"
      title={`This ${noun} is no longer available`}
      message="It may have been removed in the web console."
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
