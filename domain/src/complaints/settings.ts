import * as field from '../records/fields';

const defineTargetField = (label: string) => field.optional(field.integer(label, { min: 1, max: 250 }));

/** The organisation's settings for complaints. The law sets no targets, so neither has a default. */
export const complaintSettingFields = {
  complaintPageEnabled: field.startingAs(false, field.yesNo('Public complaint page')),
  complaintAcknowledgeDays: defineTargetField('Business days to acknowledge'),
  complaintResolveDays: defineTargetField('Business days to resolve'),
};

/** The response of `GET /complaint-page`. `url` is null while the page is disabled. */
export interface ComplaintPageLink {
  url: string | null;
}
