import { useEffect, useId } from 'react';

import { registerReset } from './reset';

const activeTags = new Set();
registerReset(() => activeTags.clear());

export function isScreenKeptAwake() {
  return activeTags.size > 0;
}

function useKeepAwake() {
  const tag = useId();
  useEffect(() => {
    activeTags.add(tag);
    return () => void activeTags.delete(tag);
  }, [tag]);
}

export const keepAwakeModule = {
  activateKeepAwakeAsync: async (tag) => void activeTags.add(tag),
  deactivateKeepAwake: async (tag) => void activeTags.delete(tag),
  useKeepAwake,
};
