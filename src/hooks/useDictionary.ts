import { useEffect, useState } from 'react';

import { type Dictionary, getLoadedDictionary, loadDictionary } from '../dictionary/dictionary';

/** Returns the dictionary, or undefined during its first load, which blocks and so follows the first render. */
export function useDictionary(): Dictionary | undefined {
  const [dictionary, setDictionary] = useState(getLoadedDictionary);
  useEffect(() => {
    if (dictionary) return;
    const timer = setTimeout(() => setDictionary(loadDictionary()));
    return () => clearTimeout(timer);
  }, [dictionary]);
  return dictionary;
}
