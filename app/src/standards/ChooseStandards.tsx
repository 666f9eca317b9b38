import { obligations } from '@compliance/domain/obligations/obligation';
import { withBlanks } from '@compliance/domain/records/fields';
import { counted } from '@compliance/domain/records/wording';
import { groupsOf, registrationGroups, wordGroup } from '@compliance/domain/standards/groups';
import { type AnswersInput, answersInput } from '@compliance/domain/standards/inputs';
import { type Answers, answerFields, providerKinds } from '@compliance/domain/standards/registration';
import { conditionalStandardsFor, type LoadOutcome, mayAwaitSilDecision } from '@compliance/domain/standards/scope';
import { useFormContext, useWatch } from 'react-hook-form';
import { useRouter } from '../navigation';
import { DraftForm } from '../records';
import { useSend, useSignedIn } from '../sync';
import {
  CheckboxesControl,
  MultiSelectField,
  type Option,
  optionsOf,
  RadiosField,
  Screen,
  useAnnouncer,
  yesOrNo,
} from '../ui';
import { Preview } from './Preview';

const groupOptions = registrationGroups.map((group) => ({
  value: group.code,
  label: wordGroup(group),
  hint: group.note,
}));

export function ChooseStandards() {
  const [{ organisation }, send, router, { toast }] = [useSignedIn(), useSend(), useRouter(), useAnnouncer()];
  const last = withBlanks(answerFields, organisation);
  // "No" is never assumed for a director who has not been asked.
  const asked = last.registrationGroups.length > 0 || last.restrictivePractices;
  async function load(answers: AnswersInput) {
    const { added } = await send<LoadOutcome>('POST', '/standards/load', answers);
    toast(added > 0 ? `${counted(added, obligations.noun)} added.` : 'Answers saved. There was nothing to add.');
    router.replace('/obligations');
  }
  return (
    <Screen
      title="Practice Standards"
      subtitle="Answer from your certificate of registration, and see which standards follow."
      back="/obligations"
      width="form"
    >
      <DraftForm
        draftKey="standards"
        input={answersInput}
        start={{ ...last, restrictivePractices: asked ? last.restrictivePractices : null }}
        submitLabel="Save and add as obligations"
        onSubmit={load}
      >
        <Questions />
      </DraftForm>
    </Screen>
  );
}

function Questions() {
  const answers = withBlanks(answerFields, useWatch<AnswersInput>());
  const conditional = conditionalStandardsFor(answers);
  return (
    <>
      <MultiSelectField
        name="registrationGroups"
        label="Registration groups"
        options={groupOptions}
        summary={groupsOf(answers).map(wordGroup).join('\n')}
      />
      <RadiosField name="providerKind" label="What kind of provider are you?" options={optionsOf(providerKinds)} />
      <RadiosField
        name="restrictivePractices"
        label="Is a regulated restrictive practice used, or likely to be needed, during your supports?"
        hint="Seclusion, or chemical, mechanical, physical or environmental restraint."
        options={yesOrNo}
        inline
      />
      {mayAwaitSilDecision(answers.registrationGroups) && (
        <RadiosField
          name="awaitingSilDecision"
          label="Did you hold group 0115 just before 1 July 2026, with no decision yet on adding 0138?"
          hint="Module 5A applies until the Commissioner decides."
          options={yesOrNo}
          inline
        />
      )}
      <Applying
        label="Which of these apply to you?"
        answers={answers}
        options={conditional.flatMap(({ id, module, title, onlyWhen }) =>
          module === 'module-1' ? [] : { value: id, label: title, hint: onlyWhen },
        )}
      />
      <Applying
        label="Which high intensity supports are named on your certificate?"
        answers={answers}
        options={conditional.flatMap(({ id, module, title }) =>
          module === 'module-1' ? { value: id, label: title } : [],
        )}
      />
      {answers.registrationGroups.length > 0 && <Preview answers={answers} />}
    </>
  );
}

/** Asks which standards apply, and keeps those that do not, so that one never asked about counts as applying. */
function Applying({ label, options, answers }: { label: string; options: Option[]; answers: Answers }) {
  const { setValue } = useFormContext<AnswersInput>();
  if (options.length === 0) return null;
  const [offered, leftOut] = [options.map(({ value }) => value), answers.standardsLeftOut];
  return (
    <CheckboxesControl
      label={label}
      hint="An unticked standard is not added."
      options={options}
      value={offered.filter((id) => !leftOut.includes(id))}
      onChange={(ticked) =>
        setValue(
          'standardsLeftOut',
          [...new Set([...leftOut, ...offered])].filter((id) => !ticked.includes(id)),
        )
      }
    />
  );
}
