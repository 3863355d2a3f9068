import { registerWatchApp } from './registerWatchApp';
import { nativeWatchServices } from './services/nativeWatchServices';

registerWatchApp(nativeWatchServices);
