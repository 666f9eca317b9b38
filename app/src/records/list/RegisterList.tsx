import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { seesRestricted } from '@compliance/domain/users/roles';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback } from 'react';
import { ImportButton } from '../../imports/ImportButton';
import { useSignedIn } from '../../sync';
import { Button, Empty, type IconShape, useDesk } from '../../ui';
import { useCan } from '../changing';
import { useAsAt, useRecordPath } from '../moment';
import { PastDayButton, PastDayNotice } from '../PastDay';
import { ListScreen, type ListScreenProps } from './ListScreen';

interface RegisterListProps<R extends BaseRecord> extends Omit<ListScreenProps<R>, 'register' | 'empty' | 'tools'> {
  register: Register<R>;
  empty: { title: string; message: string; icon: IconShape /** Beside "New". */; action?: ReactNode };
  /** For a register whose new records are queued. */
  newWorksOffline?: boolean;
}

const deletedFilter = {
  param: 'deleted',
  label: 'Deleted',
  anyLabel: 'Left out',
  options: [{ value: 'true', label: 'Only deleted records' }],
};

/** A register's list, with "New", deleted records and past days. On a past day its `actions` are left out. */
export function RegisterList<R extends BaseRecord>({
  register,
  empty,
  newWorksOffline,
  ...props
}: RegisterListProps<R>) {
  const [asAt, can, pathOf, { user }] = [useAsAt(), useCan(register), useRecordPath(), useSignedIn()];
  const isDesk = useDesk();
  const linkOf = useCallback(({ id }: R) => pathOf(register, id), [pathOf, register]);
  const newButton = (label: string, kind: 'primary' | 'secondary') =>
    can('create') && (
      <Button label={label} kind={kind} icon={Plus} to={`/${register.name}/new`} needsConnection={!newWorksOffline} />
    );
  return (
    <ListScreen
      linkOf={linkOf}
      {...props}
      register={register}
      actions={
        !asAt &&
        (isDesk ? (
          <>
            {props.actions}
            <ImportButton register={register} label="Import" />
          </>
        ) : (
          props.actions
        ))
      }
      mainAction={!asAt && newButton('New', 'primary')}
      above={
        <>
          <PastDayNotice />
          {props.above}
        </>
      }
      tools={
        <>
          {!asAt && !isDesk && <ImportButton register={register} label="Import" kind="plain" compact />}
          <PastDayButton />
        </>
      }
      filters={[
        ...(props.filters ?? []),
        seesRestricted(user) && register.permissions.delete.length > 0 && deletedFilter,
      ]}
      params={{ ...props.params, asAt }}
      own={{ ...props.own, asAt }}
      empty={
        asAt ? (
          <Empty
            icon={empty.icon}
            title="Nothing recorded"
            message={`No such ${register.noun.many} had been entered by that day. That does not mean there were none.`}
          />
        ) : (
          <Empty
            {...empty}
            action={
              <>
                {newButton(`New ${register.noun.one}`, 'secondary')}
                {empty.action}
                <ImportButton register={register} label="Import a spreadsheet" />
              </>
            }
          />
        )
      }
    />
  );
}
