import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

import { parseLink } from './parseLink';

/**
 * Returns the function that opens a `machikagi://` link for a signed-in member. The linked screen
 * replaces everything above the tabs, so that no amount or dialog of another shop stays open.
 */
export function useOpenLink(): (url: string) => void {
  const container = useContext(NavigationContainerRefContext);

  return useCallback(
    (url) => {
      const route = parseLink(url);
      const state = container?.getRootState();
      if (!route || !state) return;
      const routes = [...state.routes.slice(0, 1), route];
      container?.dispatch({
        ...CommonActions.reset({ ...state, index: 1, routes }),
        target: state.key,
      });
    },
    [container],
  );
}
