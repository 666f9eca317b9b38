import type { Problem } from '@compliance/domain/records/problem';
import escapeHtml from 'escape-html';
import type { FormValues } from './form-body';
import { emergencyNotice, renderLayout } from './layout';

export interface FormState {
  organisationName?: string;
  values: FormValues;
  problem?: Problem;
}

interface TextQuestion {
  name: string;
  label: string;
  hint: string;
  /** Makes the question required. Shown when its answer is empty. */
  missingMessage?: string;
  /** Makes the control a textarea. */
  rowCount?: number;
  autocomplete?: string;
}

const complaintQuestions: readonly TextQuestion[] = [
  {
    name: 'summary',
    label: 'What happened?',
    hint: 'Use your own words. Say when and where, if you can.',
    missingMessage: 'Tell us what happened.',
    rowCount: 7,
  },
  {
    name: 'outcomeSought',
    label: 'What would you like us to do?',
    hint: 'Tell us what would make it better.',
    rowCount: 3,
  },
];

const senderQuestions: readonly TextQuestion[] = [
  {
    name: 'complainantName',
    label: 'Your name',
    hint: 'Leave it empty if you do not want us to know.',
    autocomplete: 'name',
  },
  {
    name: 'complainantContact',
    label: 'How can we contact you?',
    hint: 'A phone number or e-mail address. Without one, we cannot reply.',
  },
];

/** Labels by `complainantKind`. */
const senderKinds = {
  Participant: 'I get NDIS supports',
  'Family member or carer': 'A family member or carer',
  'Advocate or guardian': 'An advocate or guardian',
  Worker: 'A worker',
  'Member of the public': 'Someone else',
  '': 'I do not want to say',
};

function getErrorMessage({ name, missingMessage }: TextQuestion, { values, problem }: FormState): string | undefined {
  const error = problem?.extras.errors?.find(({ field }) => field === name);
  return error && (values[name]?.trim() ? error.message : missingMessage);
}

function renderTextQuestion(question: TextQuestion, state: FormState): string {
  const { name, label, hint, missingMessage, rowCount, autocomplete = 'off' } = question;
  const error = getErrorMessage(question, state);
  const value = escapeHtml(state.values[name] ?? '');
  const attributes = [
    `id="${name}" name="${name}" dir="auto"`,
    missingMessage ? 'aria-required="true"' : '',
    error ? `aria-invalid="true" aria-describedby="${name}-hint ${name}-error"` : `aria-describedby="${name}-hint"`,
  ].join(' ');
  const control = rowCount
    ? `<textarea ${attributes} rows="${rowCount}">\n${value}</textarea>`
    : `<input type="text" ${attributes} autocomplete="${autocomplete}" value="${value}">`;
  return `<div class="question">
<label class="label" for="${name}">${label}${missingMessage ? '' : ' <span>(optional)</span>'}</label>
<p class="hint" id="${name}-hint">${hint}</p>
${error ? `<p class="error" id="${name}-error">${escapeHtml(error)}</p>` : ''}
${control}
</div>`;
}

function renderKindQuestion({ values }: FormState): string {
  const options = Object.entries(senderKinds).map(([kind, label]) => {
    const checked = kind === (values.complainantKind ?? '') ? ' checked' : '';
    return `<label class="option"><input type="radio" name="complainantKind" value="${kind}"${checked}>${label}</label>`;
  });
  return `<fieldset class="question">
<legend class="label">Who are you? <span>(optional)</span></legend>
${options.join('\n')}
</fieldset>`;
}

/** `autofocus` moves a screen reader to the summary without script. */
function renderErrorSummary(state: FormState): string {
  if (!state.problem) return '';
  const links = [...complaintQuestions, ...senderQuestions].flatMap((question) => {
    const error = getErrorMessage(question, state);
    return error ? `<p><a href="#${question.name}">${escapeHtml(error)}</a></p>` : [];
  });
  return `<div class="notice errors" role="alert" tabindex="-1" autofocus>
<h2>Your complaint has not been sent</h2>
${links.join('\n') || `<p>${escapeHtml(state.problem.message)}</p>`}
${state.values.summary ? '<p>What you wrote is still below.</p>' : ''}
</div>`;
}

/** The form's `action` drops any URL fragment, which would suppress `autofocus` on the response. */
export const renderFormPage = (state: FormState) =>
  renderLayout({
    title: state.problem ? 'Not sent: Make a complaint' : 'Make a complaint',
    organisationName: state.organisationName,
    contentHtml: `<h1>Make a complaint</h1>
${renderErrorSummary(state)}
<p>It is OK to complain. You do not have to give your name, and someone can help you fill this in.</p>
<p>Our managers will read it. If it is about one of them, you can <a href="#commission">tell the NDIS Commission</a> instead.</p>
${emergencyNotice}
<form method="post" action="?">
<input type="hidden" name="formId" value="${escapeHtml(state.values.formId ?? '')}">
${complaintQuestions.map((question) => renderTextQuestion(question, state)).join('\n')}
${renderKindQuestion(state)}
${senderQuestions.map((question) => renderTextQuestion(question, state)).join('\n')}
<button>Send complaint</button>
</form>`,
  });

export function renderReceiptPage({ organisationName, values }: FormState, reference: string): string {
  const replyText = values.complainantContact?.trim()
    ? 'We can use the contact details you gave to reply.'
    : 'You gave no contact details, so we cannot reply. You can contact us at any time and give your reference.';
  return renderLayout({
    title: 'We have your complaint',
    organisationName,
    contentHtml: `<h1>We have your complaint</h1>
<p class="notice receipt">Your reference is <strong>${escapeHtml(reference)}</strong></p>
<p>Write it down or take a photo of it.</p>
<h2>What happens next</h2>
<p>Your complaint goes to a manager. ${replyText}</p>
<p>If other people use this phone or computer, close this page when you are done.</p>`,
  });
}

export const renderUnavailablePage = (problem: Problem) =>
  renderLayout({
    title: 'This page is not available',
    contentHtml: `<h1>This page is not available</h1>
<p>${escapeHtml(problem.message)}</p>
${emergencyNotice}`,
  });
