import { DeviceEventEmitter, NativeModules } from 'react-native';

// WearCommandService.kt emits this event.
const COMMAND_EVENT = 'WearCommand';

export function createWearOsConnectivity() {
  const { WearDataLayer } = NativeModules;
  return {
    isPaired: () => WearDataLayer.isPaired(),
    sendState: state => WearDataLayer.sendState(JSON.stringify(state)),
    onCommand(listener) {
      const subscription = DeviceEventEmitter.addListener(COMMAND_EVENT, commandJson =>
        listener(JSON.parse(commandJson)),
      );
      return () => subscription.remove();
    },
  };
}
