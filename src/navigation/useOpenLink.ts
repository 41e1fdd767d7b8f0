import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { parseLink } from './parseLink';

/**
 * Returns the function that opens a `machikagi://` link for a signed-in member. The linked screen
 * replaces everything above the tabs, so that no amount or dialog of another shop stays open.
 */
export function useOpenLink(): (url: string) => void {
  const navigation = useNavigation();

  return useCallback(
    (url) => {
      const route = parseLink(url);
      if (!route) return;
      navigation.dispatch((state) =>
        CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), route] }),
      );
    },
    [navigation],
  );
}
