import { type BaseRecord, type Register, valueAt } from '@compliance/domain/records/register';
import { registerNamed } from '@compliance/domain/registers';
import { type Fact, Facts } from '../ui';
import { RecordLink } from './links';
import { useWords } from './wording';

interface RecordFactsProps<R extends BaseRecord> {
  register: Register<R>;
  record: R;
  /** Fields by name, among any facts of the screen's own. A field that is hidden from the user is left out. */
  items: readonly ((keyof R & string) | Fact | false | null)[];
}

export function RecordFacts<R extends BaseRecord>({ register, record, items }: RecordFactsProps<R>) {
  const word = useWords(register);
  function factOf(name: keyof R & string): Fact | null {
    const field = register.fields[name];
    if (!field || !(name in record)) return null;
    const item = field.kind === 'list' ? field.item : field;
    const target = item.kind === 'link' && registerNamed(item.register);
    const ids = [valueAt(record, name) ?? []].flat().map(String);
    const links = target && ids.length > 0 && ids.map((id) => <RecordLink key={id} register={target} id={id} />);
    return { label: field.label, value: links || word(record, name) };
  }
  return <Facts items={items.map((item) => (typeof item === 'string' ? factOf(item) : item))} />;
}
