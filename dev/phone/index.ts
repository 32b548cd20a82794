import { phonePersistence } from '../../src/api/phoneAuth';
import { registerPhoneApp } from '../../src/registerPhoneApp';
import { createEmulatorCloud } from '../cloud/emulatorCloud';
import { deviceFileStore } from '../deviceFileStore';

const cloud = createEmulatorCloud('dev', phonePersistence);

registerPhoneApp({ files: deviceFileStore, loadCloud: async () => cloud });
