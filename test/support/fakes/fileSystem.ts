export const fileSystemModule = { Paths: { document: { uri: 'file:///documents/' } } };
