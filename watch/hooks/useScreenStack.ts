import { useEffect, useState } from 'react';
import { useWatchServices } from '../services/watchServices';

/** The routes above the home screen. The hardware back button pops one, and leaves the app when there is none. */
export function useScreenStack<Route>() {
  const { backHandler } = useWatchServices();
  const [routes, setRoutes] = useState<Route[]>([]);

  useEffect(() => {
    if (routes.length === 0) {
      return;
    }
    const subscription = backHandler.addEventListener('hardwareBackPress', () => {
      setRoutes(routes.slice(0, -1));
      return true;
    });
    return () => subscription.remove();
  }, [backHandler, routes]);

  return {
    routes,
    pushRoute: (route: Route) => setRoutes([...routes, route]),
    popRoute: () => setRoutes(routes.slice(0, -1)),
  };
}
