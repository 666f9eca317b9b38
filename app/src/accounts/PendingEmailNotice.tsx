import { Notice } from '../ui';

export const PendingEmailNotice = ({ email }: { email: string }) => (
  <Notice title="A new e-mail address is waiting to be confirmed">
    {`A link was sent to ${email}. It works for 24 hours. Until it is opened, the current address stays in use.`}
  </Notice>
);

/** The toast after saving a user's details, where a new address has not applied yet. */
export const describePendingEmail = (saved: { email: string }, entered: { email: string }) =>
  saved.email === entered.email ? undefined : `The new address applies once the link sent to it is opened.`;
