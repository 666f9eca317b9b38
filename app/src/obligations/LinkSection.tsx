import { obligations } from '@compliance/domain/obligations/obligation';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import Link2 from 'lucide-react-native/icons/link-2';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useCan, useRecordPath } from '../records';
import { type Params, useList, useSend } from '../sync';
import {
  Button,
  Failed,
  ListItem,
  OptionList,
  RuledList,
  Section,
  SheetButton,
  Text,
  useAction,
  useAnnouncer,
} from '../ui';

export type LinkField = 'policyIds' | 'riskIds';

/** One link, as the obligation that keeps it holds it. */
export interface Link {
  obligationId: string;
  field: LinkField;
  id: string;
}

interface Offer<R extends BaseRecord> {
  /** The register at the other end. */
  register: Register<R>;
  /** Narrows what can be linked. */
  params?: Params;
}

interface LinkSectionProps<R extends BaseRecord> extends Offer<R> {
  /** The record on the screen. */
  from: BaseRecord;
  linked: readonly { id: string; title: string; detail?: string; badges: ReactNode; link: Link }[];
  linkTo(record: NoInfer<R>): Link;
}

/** The records linked to the one on the screen. Either end makes and removes a link in the same way. */
export function LinkSection<R extends BaseRecord>({ register, params, from, linked, linkTo }: LinkSectionProps<R>) {
  const [can, pathOf, send, { toast }] = [useCan(obligations, from), useRecordPath(), useSend(), useAnnouncer()];
  const { noun } = register;

  async function setLinked({ obligationId, field, id }: Link, wanted: boolean) {
    const path = `/obligations/${obligationId}`;
    const { [field]: held, updatedAt } = await send<BaseRecord & Record<LinkField, string[]>>('GET', path);
    await send('PATCH', path, { [field]: wanted ? [...held, id] : held.filter((other) => other !== id), updatedAt });
    toast(`${capitalised(noun.one)} ${wanted ? 'linked' : 'unlinked'}.`);
  }
  const [add, adding] = useAction((record: R) => setLinked(linkTo(record), true));

  return (
    <Section
      title={capitalised(noun.many)}
      action={
        can('update') && (
          <SheetButton label={`Link ${noun.one}`} kind="plain" icon={Link2} busy={adding} needsConnection>
            {(close) => (
              <Choices
                register={register}
                params={params}
                chosen={linked.map(({ id }) => id)}
                onPick={(record) => {
                  close();
                  void add(record);
                }}
              />
            )}
          </SheetButton>
        )
      }
    >
      {linked.length === 0 && <Text colour="quiet">{`No linked ${noun.many}.`}</Text>}
      <RuledList label={`Linked ${noun.many}`}>
        {linked.map(({ id, link, ...item }) => (
          <ListItem
            key={id}
            {...item}
            to={pathOf(register, id)}
            action={
              can('update') && (
                <Button
                  label="Unlink"
                  about={item.title}
                  kind="plain"
                  icon={X}
                  iconOnly
                  needsConnection
                  onPress={() => setLinked(link, false)}
                />
              )
            }
          />
        ))}
      </RuledList>
    </Section>
  );
}

function Choices<R extends BaseRecord>({
  register,
  params,
  chosen,
  onPick,
}: Offer<R> & { chosen: string[]; onPick(record: R): void }) {
  const [q, setQ] = useState('');
  const list = useList<R>(`/${register.name}`, { ...params, q: q.trim() });
  if (list.error) return <Failed error={list.error} onRetry={list.refetch} />;
  function pick(id: string) {
    const record = list.items.find((item) => item.id === id);
    if (record) onPick(record);
  }
  const options = list.items.map((item) => ({ value: item.id, label: register.titleOf(item) }));
  return <OptionList options={options} onSearch={setQ} loading={list.loading} chosen={chosen} onPick={pick} />;
}
