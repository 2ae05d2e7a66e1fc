import { createContext, useCallback, useContext, useState } from 'react';

type ChangeModalCount = (difference: 1 | -1) => void;

export const IsParentOpenContext = createContext(true);
export const ChangeModalCountContext = createContext<ChangeModalCount>(() => {});

/** Counts the native modals, at any depth, below the provider that is given the second value. */
export function useModalCount(): [number, ChangeModalCount] {
  const changeParentCount = useContext(ChangeModalCountContext);
  const [modalCount, setModalCount] = useState(0);
  const changeCount = useCallback<ChangeModalCount>(
    (difference) => {
      setModalCount((count) => count + difference);
      changeParentCount(difference);
    },
    [changeParentCount],
  );
  return [modalCount, changeCount];
}
