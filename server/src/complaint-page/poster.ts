import { commissionContact } from '@compliance/domain/complaints/commission';
import { encode } from 'uqr';
import { type Block, paragraph } from '../pdf/blocks';
import { colours } from '../pdf/colours';

function buildQrCode(url: string): Block {
  // The QR specification requires a quiet zone of 4 modules.
  const { data: rows, size: moduleCount } = encode(url, { ecc: 'Q', border: 4 });
  return {
    kind: 'drawing',
    height: 300,
    alt: `QR code for ${url}`,
    draw(doc, { x, y, width, height }) {
      doc.translate(x + (width - height) / 2, y).scale(height / moduleCount);
      for (const [rowIndex, row] of rows.entries()) {
        for (const [columnIndex, isDark] of row.entries()) if (isDark) doc.rect(columnIndex, rowIndex, 1, 1);
      }
      doc.fill(colours.ink);
    },
  };
}

/** Longer names use a smaller font, so that the poster stays on one page. */
const maxLargeNameLength = 40;

export function buildPoster(organisationName: string, url: string): Block[] {
  const align = 'centre';
  const nameSize = organisationName.length > maxLargeNameLength ? 12 : 20;
  const { phone, tty, website } = commissionContact;
  return [
    paragraph(organisationName, { align, size: nameSize, bold: true, colour: 'accent' }),
    paragraph('It is OK to complain', { align, size: 44, bold: true }),
    paragraph(['Not happy with our service? Tell us.', 'You do not have to give your name.'], { align, size: 20 }),
    buildQrCode(url),
    paragraph("Point your phone's camera at the code, or go to", { align, size: 16 }),
    paragraph(url.replace(/^https:\/\//, ''), { align, size: 16, bold: true, colour: 'accent' }),
    paragraph(['', 'You can also tell the NDIS Commission:', `${phone} · TTY ${tty} · ${website}`], {
      align,
      size: 16,
    }),
    paragraph('If someone is in danger now, call 000.', { align, size: 16, bold: true }),
  ];
}
