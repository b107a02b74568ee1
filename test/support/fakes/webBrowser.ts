import { registerReset } from './reset';

/** The addresses that the in-app browser has shown, oldest first. */
export const openedUrls = [];

let hasBrowser = true;

registerReset(() => {
  openedUrls.length = 0;
  hasBrowser = true;
});

/** Android rejects when no installed app can show a web page. */
export function uninstallBrowser() {
  hasBrowser = false;
}

export const webBrowserModule = {
  async openBrowserAsync(url) {
    if (!hasBrowser) throw new Error('No matching browser activity found');
    // SFSafariViewController accepts only these two schemes.
    if (!/^https?:\/\//.test(url)) throw new Error(`url must be http(s), received ${url}`);
    openedUrls.push(url);
    return { type: 'opened' };
  },
};
