import type { NotificationTarget } from '../Reminders';
import type { Unsubscribe } from '../types';

type TapListener = (target: NotificationTarget) => void;

type TapDispatcher = {
  /** Ignores a `deliveryId` that was already reported. */
  reportTap: (deliveryId: string, target: NotificationTarget) => void;
  subscribeToTaps: (listener: TapListener) => Unsubscribe;
};

/** Removes duplicate taps, and holds the latest until there is a listener. */
export function createTapDispatcher(): TapDispatcher {
  const reportedDeliveryIds = new Set<string>();
  const listeners = new Set<TapListener>();
  let pendingTarget: NotificationTarget | null = null;

  function dispatchPendingTarget(): void {
    const target = pendingTarget;
    if (target !== null && listeners.size > 0) {
      pendingTarget = null;
      listeners.forEach(listener => listener(target));
    }
  }

  function reportTap(deliveryId: string, target: NotificationTarget): void {
    if (!reportedDeliveryIds.has(deliveryId)) {
      reportedDeliveryIds.add(deliveryId);
      pendingTarget = target;
      dispatchPendingTarget();
    }
  }

  function subscribeToTaps(listener: TapListener): Unsubscribe {
    listeners.add(listener);
    dispatchPendingTarget();
    return () => {
      listeners.delete(listener);
    };
  }

  return { reportTap, subscribeToTaps };
}
