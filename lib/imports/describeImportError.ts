import { CsvFileError } from '@/domain/csv/csvFileError';

import { getErrorMessageKey } from '../errors';
import { i18n } from '../i18n';

/** Words a file's fault, or any other failure of an import, in the user's language. */
export function describeImportError(error: unknown): string {
  if (error instanceof CsvFileError)
    return i18n.t(`imports.fileErrors.${error.reason}`, { detail: error.detail });
  return i18n.t(getErrorMessageKey(error));
}
