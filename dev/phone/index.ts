import { phonePersistence } from '../../src/api/phoneAuth';
import { createPhoneDevice } from '../../src/device/phoneDevice';
import { registerPhoneApp } from '../../src/registerPhoneApp';
import { createEmulatorCloud } from '../cloud/emulatorCloud';

const cloud = createEmulatorCloud('dev', phonePersistence);

registerPhoneApp(createPhoneDevice({ loadCloud: async () => cloud }));
