import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useRef, useState } from 'react';

import { useTranslation } from '@/locales';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      destructive
      icon="pencil-off-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
}

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  dialog: ReactElement;
  /** Call after a successful save, before navigating away. */
  allowExit: () => void;
}

/** Asks before the Back button, Android Back or the back swipe discards unsaved input. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data }) => {
    if (isExitAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    dialog: (
      <DiscardDialog
        visible={blockedAction !== undefined}
        onCancel={() => setBlockedAction(undefined)}
        onConfirm={() => {
          setBlockedAction(undefined);
          if (blockedAction) navigation.dispatch(blockedAction);
        }}
      />
    ),
    allowExit: () => {
      isExitAllowed.current = true;
    },
  };
}
