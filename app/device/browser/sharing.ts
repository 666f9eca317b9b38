import type { Sharing } from '../../src/device';

function follow(attributes: Partial<HTMLAnchorElement>) {
  Object.assign(document.createElement('a'), { rel: 'noreferrer', ...attributes }).click();
}

const shownByBrowsers = /^(image\/|application\/pdf$)/;

export const browserSharing: Sharing = {
  async open({ url, fileName, mimeType }) {
    // On a slow link the press is over by now, and the browser would silently block a new tab.
    const inNewTab = shownByBrowsers.test(mimeType) && navigator.userActivation?.isActive;
    follow(inNewTab ? { href: url, target: '_blank' } : { href: url, download: fileName });
  },
  // The browser streams the download to disk and shows its progress, so an export of any size needs no memory here.
  async share({ url, fileName }) {
    follow({ href: url, download: fileName });
  },
  copyText: (text) => navigator.clipboard.writeText(text),
};
