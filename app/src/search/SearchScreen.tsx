import { parseReferences, type SearchResults } from '@compliance/domain/search/search';
import SearchIcon from 'lucide-react-native/icons/search';
import { useEffect, useRef, useState } from 'react';
import { useRoute, useRouter } from '../navigation';
import { SearchBox } from '../records/list/SearchBox';
import { urlOf, useDevice, useGet, useOnline, useSend } from '../sync';
import { Empty, Failed, Loading, Notice, Screen, useAction, useDesk } from '../ui';
import { Results } from './Results';

export function SearchScreen() {
  const router = useRouter();
  const { query } = useRoute();
  const send = useSend();
  const { shortcuts } = useDevice();
  const input = useRef<{ focus(): void }>(null);
  useEffect(() => {
    const focusInput = () => input.current?.focus();
    focusInput();
    return shortcuts?.onSearch(focusInput);
  }, [shortcuts]);

  const [openReference] = useAction(async (searchText: string) => {
    if (parseReferences(searchText).length !== 1) return;
    router.setQuery({ q: searchText });
    const [firstHit] = (await send<SearchResults>('GET', urlOf('/search', { q: searchText }))).items;
    if (firstHit?.exact) router.go(`/${firstHit.register}/${firstHit.id}`);
  });

  return (
    <Screen title="Search" width="form">
      <SearchBox
        ref={input}
        label="Search everything"
        query={query}
        setQuery={router.setQuery}
        onSubmitEditing={({ nativeEvent }) => openReference(nativeEvent.text.trim())}
      />
      {query.q ? <LoadedResults searchText={query.q} /> : <SearchHint />}
    </Screen>
  );
}

function SearchHint() {
  const { shortcuts } = useDevice();
  const isDesk = useDesk();
  const shortcutHint = isDesk && shortcuts ? ' Ctrl+K, or Command+K on a Mac, brings you here from any screen.' : '';
  const message = `Type the start of some words, or a reference such as INC-0042.${shortcutHint}`;
  return <Empty icon={SearchIcon} title="Find any record" message={message} />;
}

function LoadedResults({ searchText }: { searchText: string }) {
  const { data, error, refetch } = useGet<SearchResults>('/search', { q: searchText }, { save: false });
  const { online } = useOnline();
  // The previous results stay on screen while the next request is pending, so that typing causes no flicker.
  const [results, setResults] = useState(data);
  if (data && data !== results) setResults(data);

  if (error && !online) {
    return <Notice tone="neutral">You are offline. Open a list to search what is saved on this device.</Notice>;
  }
  if (error) return <Failed error={error} onRetry={refetch} />;
  return results ? <Results searchText={searchText} results={results} /> : <Loading label="Searching" />;
}
