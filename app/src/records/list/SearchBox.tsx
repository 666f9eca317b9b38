import { useEffect, useEffectEvent, useState } from 'react';
import { SearchControl, type TextControlProps } from '../../ui';
import type { Filtering } from './FilterControls';

const debounceMs = 150;

type SearchBoxProps = Filtering & Omit<TextControlProps, 'value' | 'onChange'>;

/** A search input that writes its debounced text to the query parameter `q`. */
export function SearchBox({ query: { q = '' }, setQuery, ...control }: SearchBoxProps) {
  const [text, setText] = useState(q);
  const updateQuery = useEffectEvent((searchText: string) => searchText !== q && setQuery({ q: searchText }));
  useEffect(() => setText((current) => (current.trim() === q ? current : q)), [q]);
  useEffect(() => {
    const timer = setTimeout(() => updateQuery(text.trim()), debounceMs);
    return () => clearTimeout(timer);
  }, [text]);
  return <SearchControl {...control} value={text} onChange={setText} />;
}
