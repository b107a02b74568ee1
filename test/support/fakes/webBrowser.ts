export const webBrowserModule = {};
