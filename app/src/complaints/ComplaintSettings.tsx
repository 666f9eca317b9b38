import type { ComplaintPageLink } from '@compliance/domain/complaints/settings';
import { organisations } from '@compliance/domain/organisation/organisation';
import { input, pick } from '@compliance/domain/records/input';
import ExternalLink from 'lucide-react-native/icons/external-link';
import QrCode from 'lucide-react-native/icons/qr-code';
import { Linking } from 'react-native';
import { useDownload } from '../exports/downloads';
import { OrganisationForm } from '../organisation/OrganisationForms';
import { useOrganisation } from '../organisation/useOrganisation';
import { useCan } from '../records';
import { useGet, useSend } from '../sync';
import { Button, ConfirmButton, Loaded, Notice, NumberField, Row, Screen, Text, useAnnouncer } from '../ui';

const targetsInput = input(pick(organisations.own, ['complaintAcknowledgeDays', 'complaintResolveDays']));

export const ComplaintTargets = () => (
  <OrganisationForm title="Complaint targets" input={targetsInput}>
    <Text>
      These are your organisation's own targets, counted from the day a complaint is received. A complaint that misses
      one shows as late. Changes also apply to unresolved complaints.
    </Text>
    <NumberField name="complaintAcknowledgeDays" label="Business days to acknowledge" optional />
    <NumberField name="complaintResolveDays" label="Business days to resolve" optional />
  </OrganisationForm>
);

export function ComplaintPageSettings() {
  const { updatedAt } = useOrganisation();
  const canChange = useCan(organisations)('update');
  const send = useSend();
  const { toast } = useAnnouncer();

  async function setEnabled(complaintPageEnabled: boolean) {
    await send('PATCH', '/organisation', { complaintPageEnabled, updatedAt });
    toast(`The page is ${complaintPageEnabled ? 'on' : 'off'}.`);
  }

  return (
    <Screen title="Public complaint page" back="/settings" width="form">
      <Text>
        Anyone with the link can make a complaint, without an account and without giving their name. It arrives under
        Complaints, where every manager can read it until you mark whom it concerns.
      </Text>
      <Loaded query={useGet<ComplaintPageLink>('/complaint-page')}>
        {({ url }) => (
          <>
            {url ? (
              <PageLink url={url} />
            ) : (
              <Notice tone="neutral" title="The page is off">
                {!canChange && 'Only a director can turn it on.'}
              </Notice>
            )}
            {canChange && (
              <Row>
                {url ? (
                  <ConfirmButton
                    label="Turn the page off"
                    kind="plain"
                    confirmLabel="Turn off"
                    needsConnection
                    onConfirm={() => setEnabled(false)}
                  >
                    The link and printed posters stop working until you turn it on again.
                  </ConfirmButton>
                ) : (
                  <Button label="Turn the page on" kind="primary" needsConnection onPress={() => setEnabled(true)} />
                )}
              </Row>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function PageLink({ url }: { url: string }) {
  const download = useDownload();
  const savePoster = () =>
    download('/complaint-page/poster', {}, { fileName: 'Complaint poster.pdf', mimeType: 'application/pdf' });
  return (
    <>
      <Notice tone="success" title="The page is on">
        <Text selectable>{url}</Text>
      </Notice>
      <Row wrap>
        <Button label="Save QR poster" kind="primary" icon={QrCode} needsConnection onPress={savePoster} />
        <Button label="Open the page" icon={ExternalLink} onPress={() => Linking.openURL(url)} />
      </Row>
    </>
  );
}
