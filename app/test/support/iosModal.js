// Stands in for a modal on iOS, after RCTModalHostViewComponentView: each is presented once, by the
// view controller that holds it, and UIKit refuses if that one is already presenting another.
import { createContext, use, useLayoutEffect, useState } from 'react';

const Presenter = createContext({ isPresenting: false });

export default function Modal({ children }) {
  const presenter = use(Presenter);
  const [own] = useState({ isPresenting: false });
  const [isShown, setShown] = useState(false);
  useLayoutEffect(() => {
    if (presenter.isPresenting) {
      console.error('Attempt to present a modal from a controller that is already presenting');
      return undefined;
    }
    presenter.isPresenting = true;
    setShown(true);
    return () => void (presenter.isPresenting = false);
  }, [presenter]);
  return <Presenter value={own}>{isShown && children}</Presenter>;
}
