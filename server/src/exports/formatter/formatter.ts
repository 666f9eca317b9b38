import type { Register } from '@compliance/domain/records/register';
import { registerNamed } from '@compliance/domain/registers';
import { type Content, heading } from '../../pdf/blocks';
import type { CreatePackFormatter } from '../../ports/pack-formatter';
import { describeRecord } from '../describe';
import { buildDossier } from '../dossiers';
import { createNaming, fullTitleOf } from '../names';
import { appendBlocks } from '../pack/html';
import { TextBuffer } from '../text-buffer';
import { formatLogRows, formatProofLine } from './log-lines';

/** Returns a formatter that runs on the current thread. */
export const createLocalFormatter: CreatePackFormatter = ({ timeZone, userNames }) => {
  const [logRows, proofLines, html] = [new TextBuffer(), new TextBuffer(), new TextBuffer()];
  return {
    async formatBatch({ registerName, records, titles, hrefs, page }) {
      const register = registerNamed(registerName) as Register;
      const linking = { ...createNaming(timeZone, userNames, titles), hrefOf: (id: string) => hrefs.get(id) };
      const blocks: Content[] = [];
      for (const source of records) {
        const { record, entries } = source;
        const dossier = buildDossier(register, source, linking);
        for (const row of formatLogRows(register, dossier, linking)) logRows.append(row);
        for (const entry of entries) proofLines.append(formatProofLine(entry));
        if (!page) continue;
        const title = heading(2, fullTitleOf(register, record), record.id);
        const recordBlocks = [title, ...describeRecord(register.own, dossier, linking)];
        appendBlocks(html, page.path, recordBlocks);
        if (page.includeBlocks) blocks.push(...recordBlocks);
      }
      return { logRows: logRows.takeBytes(), proofLines: proofLines.takeBytes(), html: html.takeBytes(), blocks };
    },
    async dispose() {},
  };
};
