import { EmptyState } from '../EmptyState';
import { StackScreen } from '../navigation/StackScreen';
import { useGoBack } from '../navigation/useGoBack';

export function NotFoundScreen() {
  const goBack = useGoBack();
  return (
    <StackScreen>
      <EmptyState
        icon="compass-outline"
        title="Page not found"
        message="This link does not lead to anything in Tillsight."
        action={{ label: 'Continue', onPress: goBack }}
      />
    </StackScreen>
  );
}
