import { useState } from 'react';
import { useRoute, useRouter } from '../navigation';
import { type Author, type NewReport, type ReportRegister, signedOutDraft, useOutbox, useSavedManagers } from '../sync';
import { Button, InTimeZone, Loading, Notice, optionsOf, RadiosControl, Screen } from '../ui';
import { NobodyTold } from './NobodyTold';
import { ReportForm } from './ReportForm';
import { isUntold } from './words';

const registerOptions = optionsOf<ReportRegister>({ incidents: 'An incident', complaints: 'A complaint' });

export function WriteSignedOut() {
  const { ready, authors } = useOutbox();
  const [{ query }, router] = [useRoute(), useRouter()];
  const [queued, setQueued] = useState<NewReport>();
  const author = authors.length === 1 ? authors[0] : authors.find(({ id }) => id === query.author);
  const register = query.kind === 'complaints' ? 'complaints' : 'incidents';
  const managers = useSavedManagers(author?.id);
  if (queued && author) return <Queued report={queued} author={author} />;
  return (
    <Screen title="Write a report" back="/sign-in" width="narrow">
      {!ready && <Loading />}
      {ready && authors.length === 0 && <Notice>Sign in on this device once before you write a report.</Notice>}
      {authors.length > 1 && (
        <RadiosControl
          label="Who is writing?"
          hint="If your name is not here, sign in first."
          options={authors.map(({ id, name, organisation }) => ({ value: id, label: name, hint: organisation.name }))}
          value={author?.id}
          onChange={(id) => router.setQuery({ author: id })}
        />
      )}
      {author && (
        <InTimeZone timeZone={author.organisation.timeZone}>
          <Notice title={`Writing as ${author.name}`}>
            It goes when {author.name} next signs in on this device. If that is not you, sign in first.
          </Notice>
          <RadiosControl
            inline
            label="What is it about?"
            options={registerOptions}
            value={register}
            onChange={(kind) => router.setQuery({ kind })}
          />
          <ReportForm
            key={author.id + register}
            register={register}
            authorId={author.id}
            lists={{ ...author.organisation, sites: [] }}
            people={managers}
            draftName={signedOutDraft(register)}
            onQueued={setQueued}
          />
        </InTimeZone>
      )}
    </Screen>
  );
}

function Queued({ report, author }: { report: NewReport; author: Author }) {
  return (
    <Screen title="Queued" width="narrow">
      {isUntold({ ...report, receipt: null }) && <NobodyTold onCallPhone={author.organisation.onCallPhone} />}
      <Notice tone="warning" title="Saved on this device, not sent yet">
        It goes as soon as {author.name} signs in on this device.
      </Notice>
      <Button label="Sign in" kind="primary" large to="/sign-in" />
    </Screen>
  );
}
