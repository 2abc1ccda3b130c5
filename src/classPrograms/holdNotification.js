const NOTIFICATION_ID = 'program-hold';
const ACTION_ID = 'continue-program';

/** The button on the screen and on the watch work without the notification. */
function logFailure(error) {
  console.warn(`Notification ${NOTIFICATION_ID} failed: ${error.message}`);
}

/** The lock-screen notification whose action ends a hold. */
export function createHoldNotification({ services: { localNotifications }, i18n, onContinue }) {
  let isShown = false;
  const unsubscribe = localNotifications.onAction(({ actionId }) => {
    if (actionId === ACTION_ID) {
      onContinue();
    }
  });

  const dismissNotification = () => localNotifications.dismiss(NOTIFICATION_ID).catch(logFailure);
  const showNotification = () =>
    localNotifications
      .show({
        id: NOTIFICATION_ID,
        title: i18n.t('programs.hold.title'),
        body: i18n.t('programs.hold.message'),
        data: {},
        actions: [{ id: ACTION_ID, title: i18n.t('programs.hold.action') }],
      })
      .catch(logFailure);

  function setVisible(isVisible) {
    if (isVisible !== isShown) {
      isShown = isVisible;
      (isVisible ? showNotification : dismissNotification)();
    }
  }

  // An app kill during a hold leaves the notification on the lock screen.
  dismissNotification();
  return {
    setVisible,
    requestPermission: () => localNotifications.requestPermission().catch(logFailure),
    dispose() {
      unsubscribe();
      setVisible(false);
    },
  };
}
