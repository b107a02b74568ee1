// The React Native build of Firebase needs XMLHttpRequest. Keep-alive is off for it and for fetch,
// because a request on a socket that the emulator has just closed stalls.
import { Agent } from 'node:http';
import { StringDecoder } from 'node:string_decoder';

import NodeXmlHttpRequest from 'xhr2';

NodeXmlHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

globalThis.XMLHttpRequest = class extends NodeXmlHttpRequest {
  constructor() {
    super();
    // React Native delivers a response while it arrives, which Firestore's streams rely on.
    this.addEventListener('progress', () => {
      if (this.readyState !== NodeXmlHttpRequest.LOADING || this.responseType !== '') return;
      this.responseText = new StringDecoder().write(Buffer.concat(this._responseParts));
      this.onreadystatechange?.();
    });
  }

  send(body) {
    super.send(body || undefined);
  }
};

const nodeFetch = globalThis.fetch;
globalThis.fetch = (resource, options = {}) => {
  const headers = new Headers(options.headers ?? resource.headers);
  headers.set('Connection', 'close');
  return nodeFetch(resource, { ...options, headers });
};
