import { createPhoneDevice } from './src/device/phoneDevice';
import { registerPhoneApp } from './src/registerPhoneApp';

registerPhoneApp(createPhoneDevice());
