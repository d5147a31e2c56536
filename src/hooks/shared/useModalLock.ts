import { useCallback, useEffect, useId, useRef } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** iOS reports no dismissal for a modal that was unmounted, so its end is assumed after this. */
const DISMISSAL_TIMEOUT_MS = 300;
/** react-native-image-picker reports a gallery photo while the picker is still sliding away. */
const PICKER_DISMISSAL_MS = 600;

const useLock = create<{ holderId?: string; dismissalTimer?: ReturnType<typeof setTimeout> }>(
  () => ({}),
);

const useIsSuspended = create(() => false);

function releaseLock(id: string) {
  const { holderId, dismissalTimer } = useLock.getState();
  if (holderId === id) {
    clearTimeout(dismissalTimer);
    useLock.setState({}, true);
  }
}

/** Android dismisses a modal synchronously. */
function startDismissal(id: string) {
  const { holderId, dismissalTimer } = useLock.getState();
  if (Platform.OS !== 'ios') {
    releaseLock(id);
  } else if (holderId === id && dismissalTimer === undefined) {
    useLock.setState({ dismissalTimer: setTimeout(() => releaseLock(id), DISMISSAL_TIMEOUT_MS) });
  }
}

function waitForRelease(): Promise<void> {
  return new Promise(resolve => {
    function resolveIfReleased() {
      if (useLock.getState().holderId === undefined) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = useLock.subscribe(resolveIfReleased);
    resolveIfReleased();
  });
}

/**
 * On iOS, hides the open modal and unmounts its children while `showPicker` runs. A modal that is
 * dismissed under a system picker, as by a tap on a notification, stays and blocks all touches.
 */
export async function runWithoutModals<Result>(showPicker: () => Promise<Result>): Promise<Result> {
  if (Platform.OS !== 'ios') {
    return showPicker();
  }
  useIsSuspended.setState(true);
  try {
    await waitForRelease();
    return await showPicker();
  } finally {
    setTimeout(() => useIsSuspended.setState(false), PICKER_DISMISSAL_MS);
  }
}

/**
 * Allows one native modal at a time, from its presentation to the end of its dismissal: iOS drops
 * a modal that is presented earlier. The caller renders its modal only while `hasLock`.
 */
export function useModalLock(isVisible: boolean) {
  const id = useId();
  const isRequested = !useIsSuspended() && isVisible;
  const holderId = useLock(lock => lock.holderId);
  const isDismissing = useLock(lock => lock.dismissalTimer !== undefined);
  const hasLock = holderId === id;
  const onModalHide = useCallback(() => startDismissal(id), [id]);

  useEffect(() => {
    if (isRequested && useLock.getState().holderId === undefined) {
      useLock.setState({ holderId: id });
    }
  }, [isRequested, holderId, id]);
  useEffect(() => onModalHide, [onModalHide]);

  // A modal that is no longer requested when it gets the lock never opens, and so never hides.
  const hasOpened = useRef(false);
  useEffect(() => {
    hasOpened.current = hasLock && (isRequested || hasOpened.current);
    if (hasLock && !hasOpened.current) {
      releaseLock(id);
    }
  }, [hasLock, isRequested, id]);

  return {
    hasLock,
    /** react-native-modal's `onModalHide` precedes the native dismissal, and `onDismiss` ends it. */
    modalProps: {
      isVisible: isRequested && !isDismissing,
      onModalHide,
      onDismiss: () => releaseLock(id),
    },
  };
}
