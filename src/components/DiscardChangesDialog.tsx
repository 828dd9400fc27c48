import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Dialog } from './Dialog';

interface DiscardChangesDialogProps {
  hasChanges: boolean;
  onDiscard?: () => void;
}

/** Asks for confirmation before the screen is removed while `hasChanges` is true. */
export function DiscardChangesDialog({
  hasChanges,
  onDiscard,
}: DiscardChangesDialogProps): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({ data }) => {
    // A form resets the stack itself, after it has stored its values.
    if (data.action.type === 'RESET') {
      navigation.dispatch(data.action);
      return;
    }
    setBlockedAction(data.action);
    // The action can come from a screen above, and a covered screen shows no dialog.
    if (!navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
  });

  function discardChanges(): void {
    if (blockedAction) {
      onDiscard?.();
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      icon="create-outline"
      title="Discard what you typed?"
      message="If you leave now, it won’t be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
