import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { SearchControl, type TextControlProps } from '../../ui';
import type { Filtering } from './FilterControls';

const debounceMs = 150;

type SearchBoxProps = Filtering & Omit<TextControlProps, 'value' | 'onChange'>;

/** A search input that writes its debounced text to the query parameter `q`. */
export function SearchBox({ query: { q = '' }, setQuery, ...control }: SearchBoxProps) {
  const [text, setText] = useState(q);
  // The user may have typed more by the time that this value comes back as `q`.
  const lastQueryText = useRef(q);

  useLayoutEffect(() => {
    if (q !== lastQueryText.current) setText((current) => (current.trim() === q ? current : q));
    lastQueryText.current = q;
  }, [q]);

  const updateQuery = useEffectEvent((searchText: string) => {
    if (searchText === lastQueryText.current) return;
    lastQueryText.current = searchText;
    setQuery({ q: searchText });
  });
  useEffect(() => {
    const timer = setTimeout(() => updateQuery(text.trim()), debounceMs);
    return () => clearTimeout(timer);
  }, [text]);
  return <SearchControl {...control} value={text} onChange={setText} />;
}
