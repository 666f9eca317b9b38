import type { DateRange } from '../trends/date-range';

export const getBoardReportFileName = ({ from, to }: DateRange) => `board-report-${from}-to-${to}.pdf`;
