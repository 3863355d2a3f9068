import { registerApp } from './registerApp';
import { createNativeServices } from './services/nativeServices';

registerApp(createNativeServices());
