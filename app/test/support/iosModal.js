// Stands in for a modal on iOS, after RCTModalHostViewComponentView: each is presented once, by the
// view controller that holds it, and UIKit refuses if that one is already presenting another.
import { createContext, use, useEffectEvent, useLayoutEffect, useState } from 'react';

/** What the system presents over the app, such as the share sheet. */
export const systemSheet = { isOpen: false };

const Presenter = createContext({ isPresenting: false });

export default function Modal({ children, onShow }) {
  const presenter = use(Presenter);
  const [own] = useState({ isPresenting: false });
  const [isShown, setShown] = useState(false);
  const reportShown = useEffectEvent(() => onShow?.());
  useLayoutEffect(() => {
    if (systemSheet.isOpen) return undefined;
    if (presenter.isPresenting) {
      console.error('Attempt to present a modal from a controller that is already presenting');
      return undefined;
    }
    presenter.isPresenting = true;
    setShown(true);
    reportShown();
    return () => void (presenter.isPresenting = false);
  }, [presenter]);
  return <Presenter value={own}>{isShown && children}</Presenter>;
}
