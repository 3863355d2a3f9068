import '@/global.css';
import { registerRootComponent } from 'expo';
import { WatchApp } from './components/WatchApp';
import type { WatchServices } from './services/watchServices';

/** Starts the app with the given adapters. Each entry point calls it once. */
export function registerWatchApp(services: WatchServices): void {
  registerRootComponent(() => <WatchApp services={services} />);
}
