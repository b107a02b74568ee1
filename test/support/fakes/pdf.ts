export const pdfModule = {};
