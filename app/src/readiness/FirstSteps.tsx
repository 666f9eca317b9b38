import { type FirstStep, firstSteps, type StepsDone } from '@compliance/domain/readiness/first-steps';
import Check from 'lucide-react-native/icons/check';
import { useGet, useSend, useSignedIn } from '../sync';
import { Badge, ConfirmButton, ListItem, RuledList, Section } from '../ui';

const steps = Object.keys(firstSteps) as FirstStep[];

/** Leads a director through setting up. It draws nothing for other roles, or once it is done or hidden. */
export function FirstSteps() {
  const [{ user, organisation }, send] = [useSignedIn(), useSend()];
  const wanted = user.role === 'admin' && !organisation.firstStepsHidden;
  const done = useGet<StepsDone>(wanted ? '/first-steps' : null).data;
  const doneCount = steps.filter((step) => done?.[step]).length;
  if (!wanted || !done || doneCount === steps.length) return null;
  return (
    <Section
      title="First steps"
      hint={`${doneCount} of ${steps.length} done`}
      action={
        <ConfirmButton
          label="Hide"
          about="First steps"
          kind="plain"
          title="Hide the first steps?"
          confirmLabel="Hide first steps"
          needsConnection
          onConfirm={() =>
            send('PATCH', '/organisation', { firstStepsHidden: true, updatedAt: organisation.updatedAt })
          }
        >
          The list goes for every director. You can still do each step from the menu.
        </ConfirmButton>
      }
    >
      <RuledList label="First steps">
        {steps.map((step) => (
          <ListItem
            key={step}
            title={firstSteps[step].title}
            to={firstSteps[step].path}
            aside={done[step] && <Badge label="Done" tone="success" icon={Check} />}
          />
        ))}
      </RuledList>
    </Section>
  );
}
