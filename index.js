import 'react-native-gesture-handler';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { handleDelivery } from './src/services/alarms/delivery';
import { onDeliveryWhileClosed } from './src/services/device/notifications';

onDeliveryWhileClosed(handleDelivery);
registerRootComponent(App);
