import { fileSystemModule } from './fileSystem';
import { registerReset } from './reset';

let pickedDocument;
registerReset(() => (pickedDocument = undefined));

/** The file that the user picks next. Without one, the user cancels. */
export function setPickedDocument(name, content, mimeType = 'text/csv') {
  pickedDocument = { name, content, mimeType };
}

export const documentPickerModule = {
  async getDocumentAsync() {
    if (!pickedDocument) return { canceled: true, assets: null };
    const file = new fileSystemModule.File(fileSystemModule.Paths.cache, pickedDocument.name);
    file.write(pickedDocument.content);
    return {
      canceled: false,
      assets: [{ name: pickedDocument.name, mimeType: pickedDocument.mimeType, uri: file.uri }],
    };
  },
};
