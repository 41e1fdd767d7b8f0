import { useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';

import { useOpenLink } from './useOpenLink';

type LinkListenerProps = { isSignedIn: boolean };

/** Opens the links that reach the app. One that arrives while signed out waits for the sign-in. */
export default function LinkListener({ isSignedIn }: LinkListenerProps): null {
  const openLink = useOpenLink();
  const [link, setLink] = useState<{ url: string } | null>(null);
  const openedLink = useRef(link);

  useEffect(() => {
    void Linking.getInitialURL().then((url) => url && setLink({ url }));
    const subscription = Linking.addEventListener('url', setLink);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isSignedIn || !link || link === openedLink.current) return;
    openedLink.current = link;
    openLink(link.url);
  }, [isSignedIn, link, openLink]);

  return null;
}
