import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Dialog } from './Dialog';

interface Props {
  hasChanges: boolean;
}

/** Asks for confirmation before the screen is removed while `hasChanges` is true. */
export function DiscardChangesDialog({ hasChanges }: Props): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <Dialog
      isVisible={blockedAction !== null}
      icon="create-outline"
      title="Discard what you typed?"
      message="It is lost if you leave this screen."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
