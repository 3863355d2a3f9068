import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

/** The routes above the home screen. The hardware back button pops one, and leaves the app when there is none. */
export function useScreenStack<Route>() {
  const [routes, setRoutes] = useState<Route[]>([]);

  useEffect(() => {
    if (routes.length === 0) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setRoutes(routes.slice(0, -1));
      return true;
    });
    return () => subscription.remove();
  }, [routes]);

  return {
    routes,
    pushRoute: (route: Route) => setRoutes([...routes, route]),
    popRoute: () => setRoutes(routes.slice(0, -1)),
  };
}
