import { memo, type ReactElement, type ReactNode, useContext, useState } from 'react';

import { ChangeModalCountContext, IsParentOpenContext, useModalCount } from './modalNesting';

const Freeze = memo(
  function Freeze({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, { isFrozen }) => isFrozen,
);

interface ModalBoundaryProps {
  /** Must change whenever the new `children` could unmount an open sheet. */
  contentKey: string | boolean | undefined;
  children: ReactNode;
}

/**
 * For content that a pull can replace at any time. While nested modals are open it keeps the
 * previous `children` and closes the inner modals, so that no two unmount in one commit.
 */
export function ModalBoundary({ contentKey, children }: ModalBoundaryProps): ReactElement {
  const isParentOpen = useContext(IsParentOpenContext);
  const [modalCount, changeModalCount] = useModalCount();
  const [shownKey, setShownKey] = useState(contentKey);
  if (shownKey !== contentKey && modalCount <= 1) setShownKey(contentKey);
  const isFrozen = shownKey !== contentKey;
  return (
    <IsParentOpenContext value={isParentOpen && !isFrozen}>
      <ChangeModalCountContext value={changeModalCount}>
        <Freeze isFrozen={isFrozen}>{children}</Freeze>
      </ChangeModalCountContext>
    </IsParentOpenContext>
  );
}
