export const draftPrefix = 'draft/';

export const draftKey = (name: string) => draftPrefix + name;
