import { Link, Screen, Section, Text } from '../ui';

export const Privacy = () => (
  <Screen title="Privacy" subtitle="What this app keeps, and where it goes." back="/settings" width="form">
    <Section title="On your organisation's server">
      <Text>
        Your name and e-mail address, what you write and attach, and a log of your changes, sign-ins and downloads.
        Managers and auditors can read that log. When the server refuses a request, it notes the network address that
        the request came from.
      </Text>
    </Section>
    <Section title="On this device">
      <Text>
        Lists for use offline, your drafts and your unsent reports, all encrypted. Signing out clears the lists. Unsent
        reports stay until you send or discard them.
      </Text>
    </Section>
    <Section title="Anywhere else">
      <Text>
        E-mails and reminders never say what is in a record. If your organisation has turned crash reports on, the phone
        app tells Google's Crashlytics the kind of error, the screen's name and technical details of the phone. There is
        no advertising or tracking, and the app never asks for your location or contacts.
      </Text>
    </Section>
    <Section title="Your choices">
      <Link label="Correct your name or e-mail address" to="/settings/profile" />
      <Link label="Request deletion of my data" to="/settings/deletion" />
    </Section>
  </Screen>
);
