import { commissionContact } from '@compliance/domain/complaints/commission';
import escapeHtml from 'escape-html';
import { colours, washes } from '../pdf/colours';

// Each page is a single response with no script, font, image or cookie.

const styles = `
*{box-sizing:border-box}
body{margin:0;font:1.125rem/1.5 system-ui,sans-serif;color:${colours.ink};background:#fff;overflow-wrap:break-word}
header{border-bottom:4px solid ${colours.accent};font-weight:700}
header p,main{max-width:40rem;margin:0 auto;padding:16px}
main{padding-bottom:48px}
h1{font-size:2rem;line-height:1.2;margin:16px 0}
h2{font-size:1.25rem;line-height:1.3;margin:32px 0 8px}
p,ul{margin:0 0 16px}
ul{padding-left:24px}
li{margin:8px 0}
a{color:${colours.accent}}
a[href^=tel]{white-space:nowrap;font-weight:700}
:focus{outline:3px solid ${colours.ink};outline-offset:2px}
.question{margin:28px 0 0;padding:0;border:0;min-width:0}
.label{display:block;padding:0;font-weight:700}
.label span,.hint{font-weight:400;color:${colours.quiet}}
.hint,.error{margin:0}
.error,.errors a{font-weight:700;color:${colours.danger}}
textarea,[type=text]{display:block;width:100%;min-height:48px;margin-top:8px;padding:10px;font:inherit;color:inherit;border:2px solid ${colours.quiet};border-radius:4px}
[aria-invalid]{border-color:${colours.danger}}
.option{display:flex;align-items:center;min-height:48px}
.option input{flex:none;width:28px;height:28px;margin:0 12px 0 0;accent-color:${colours.accent}}
button{width:100%;min-height:56px;margin-top:32px;font:inherit;font-weight:700;color:#fff;background:${colours.accent};border:2px solid transparent;border-radius:4px;cursor:pointer}
button:active{background:${colours.ink}}
.notice{margin:16px 0;padding:16px;border-left:4px solid}
.notice h2{margin-top:0}
.notice>:last-child{margin-bottom:0}
.emergency{border-color:${colours.warning};background:${washes.warning}}
.errors{border-color:${colours.danger};background:${washes.danger}}
.receipt{border-color:${colours.success};background:${washes.success}}
.receipt strong{display:block;font-size:2rem}
.commission{margin-top:40px;border-top:1px solid ${colours.rule}}`;

const { phone, tty, website } = commissionContact;

const commissionSection = `<section class="commission" id="commission" aria-labelledby="commission-title">
<h2 id="commission-title">You can also tell the NDIS Commission</h2>
<p>The NDIS Commission is not part of this provider. You do not have to tell the provider first.</p>
<ul>
<li>Call <a href="tel:${phone.replaceAll(' ', '')}">${phone}</a>. You can ask for an interpreter.</li>
<li>Use TTY ${tty} or the National Relay Service, and ask for ${phone.replaceAll(' ', '&nbsp;')}.</li>
<li>Go to <a href="https://www.${website}">${website}</a>.</li>
</ul>
</section>`;

export const emergencyNotice =
  '<p class="notice emergency">If someone is in danger now, call <a href="tel:000">000</a>.</p>';

interface Layout {
  title: string;
  /** Undefined when the page could not be looked up. */
  organisationName?: string;
  contentHtml: string;
}

export const renderLayout = ({ title, organisationName, contentHtml }: Layout) => `<!doctype html>
<html lang="en-AU">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>${escapeHtml(organisationName ? `${title} · ${organisationName}` : title)}</title>
<style>${styles}</style>
${organisationName ? `<header><p>${escapeHtml(organisationName)}</p></header>` : ''}
<main>
${contentHtml}
${commissionSection}
</main>
</html>
`;
