import { documents } from '@compliance/domain/documents/document';
import type { Register } from '@compliance/domain/records/register';
import { capitalised, counted } from '@compliance/domain/records/wording';
import { type Hit, type SearchResults, searchableRegisters } from '@compliance/domain/search/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect } from 'react';
import { DocumentList } from '../documents';
import { hrefOf } from '../navigation';
import { Empty, Link, ListItem, RuledList, Section, Text, useAnnouncer, useDeferredPaintedValue } from '../ui';

/** Query parameters that lift a list's default filter, by register name. */
const unfilteredListParams: Readonly<Record<string, Record<string, string>>> = {
  policies: { status: 'draft,pending_approval,approved,archived' },
  tasks: { status: 'open,done' },
};

export function Results({ searchText, results }: { searchText: string; results: SearchResults }) {
  const { items, more } = results;
  const { announce } = useAnnouncer();
  useEffect(() => {
    const resultCount = counted(items.length, { one: 'result', many: 'results' });
    announce(more.length > 0 ? `More than ${resultCount}` : resultCount);
  }, [announce, items, more]);

  if (items.length === 0) {
    return <Empty icon={SearchX} title="Nothing found" message="Every word must match. Try fewer or shorter words." />;
  }
  const exactHits = items.filter((hit) => hit.exact);
  return (
    <>
      {exactHits.length > 0 && (
        <Section title="Exact reference">
          <HitList label="Exact reference" hits={exactHits} />
        </Section>
      )}
      <RegisterSections registerIndex={0} searchText={searchText} results={results} />
    </>
  );
}

interface RegisterSectionsProps {
  registerIndex: number;
  searchText: string;
  results: SearchResults;
}

/** Renders the registers from `registerIndex` on. Each section takes a frame of its own, so none delays a key for long. */
function RegisterSections({ registerIndex, searchText, results }: RegisterSectionsProps) {
  const paintedResults = useDeferredPaintedValue<SearchResults | null>(results, null);
  const register = searchableRegisters[registerIndex];
  if (!register) return null;
  const hits = results.items.filter((hit) => hit.register === register.name && !hit.exact);
  const nextResults = hits.length > 0 ? paintedResults : results;
  return (
    <>
      <RegisterHits
        searchText={searchText}
        register={register}
        hits={hits}
        hasMore={results.more.includes(register.name)}
      />
      {nextResults && (
        <RegisterSections registerIndex={registerIndex + 1} searchText={searchText} results={nextResults} />
      )}
    </>
  );
}

interface RegisterHitsProps {
  searchText: string;
  register: Register;
  hits: Hit[];
  hasMore: boolean;
}

function RegisterHits({ searchText, register: { name, noun }, hits, hasMore }: RegisterHitsProps) {
  if (hits.length === 0) return null;
  const title = capitalised(noun.many);
  if (name === documents.name) {
    return (
      <Section title={title}>
        <DocumentList ids={hits.map(({ id }) => id)} />
        {hasMore && <Text colour="quiet">These are the newest. Add a word to find others.</Text>}
      </Section>
    );
  }
  const listHref = hrefOf(`/${name}`, { q: searchText, ...unfilteredListParams[name] });
  return (
    <Section title={title}>
      <HitList label={title} hits={hits} />
      {hasMore && <Link label={`All matching ${noun.many}`} to={listHref} />}
    </Section>
  );
}

const MemoisedListItem = memo(ListItem);

const HitList = ({ label, hits }: { label: string; hits: Hit[] }) => (
  <RuledList label={label}>
    {hits.map(({ register, id, title, excerpt, status }) => (
      <MemoisedListItem key={id} title={title} detail={excerpt} aside={status} to={`/${register}/${id}`} />
    ))}
  </RuledList>
);
